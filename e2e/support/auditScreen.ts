import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LAYOUT_DURATION_MS = 700;
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'a[href], button, input, select, textarea, [tabindex="0"]';

/** Describes each visible control without a role, a name or a MIN_TARGET_SIZE box. */
async function listControlDefects(page: Page) {
    const controls = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((elements: HTMLElement[]) =>
            elements.map((element) => ({
                hasRole: element.role !== null || !element.matches('div, span'),
                name: element.ariaLabel ?? element.textContent,
                width: element.offsetWidth,
                height: element.offsetHeight,
            })),
        );
    return controls.flatMap(({ hasRole, name, width, height }) => {
        const defects = [];
        if (!hasRole) defects.push('no role');
        if (!name) defects.push('no name');
        // The DOM has no trace of hitSlop, so a listed target can be large enough on a phone.
        if (Math.min(width, height) < MIN_TARGET_SIZE) defects.push('small target');
        return defects.map((defect) => `${defect}\t${width}x${height}\t${name}\n`);
    });
}

/** Writes <outputPrefix>-small.png at SMALL_VIEWPORT, and <outputPrefix>-controls.tsv. */
export async function auditScreen(page: Page, outputPrefix: string) {
    const originalViewport = page.viewportSize();
    await page.setViewportSize(SMALL_VIEWPORT);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: `${outputPrefix}-small.png`, scale: 'css' });
    await writeFile(`${outputPrefix}-controls.tsv`, await listControlDefects(page));
    if (originalViewport) await page.setViewportSize(originalViewport);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
}
