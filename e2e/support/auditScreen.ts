import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 2;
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

/**
 * Captures the page with every font size and line height multiplied by LARGE_TEXT_SCALE. The DOM has
 * no trace of maxFontSizeMultiplier and `fontScale` stays 1, so text that overflows can fit on a phone.
 */
async function captureLargeText(page: Page, outputPath: string) {
    // An animation overrides the styles without changing the attributes that React owns.
    const animations = await page.evaluateHandle((scale) => {
        const scaleLength = (length: string) =>
            length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
        // All sizes are read before the first one changes, because children inherit them.
        const overrides = [...document.querySelectorAll('body *')].map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return {
                element,
                fontSize: scaleLength(fontSize),
                lineHeight: scaleLength(lineHeight),
            };
        });
        return overrides.map(({ element, ...style }) =>
            element.animate(style, { fill: 'forwards' }),
        );
    }, LARGE_TEXT_SCALE);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: outputPath, scale: 'css' });
    await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/**
 * Writes <outputPrefix>-regular.png, <outputPrefix>-large-text.png and, at SMALL_VIEWPORT,
 * <outputPrefix>-small.png and <outputPrefix>-controls.tsv.
 */
export async function auditScreen(page: Page, outputPrefix: string) {
    await page.screenshot({ path: `${outputPrefix}-regular.png`, scale: 'css' });
    await captureLargeText(page, `${outputPrefix}-large-text.png`);

    const originalViewport = page.viewportSize();
    await page.setViewportSize(SMALL_VIEWPORT);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: `${outputPrefix}-small.png`, scale: 'css' });
    await writeFile(`${outputPrefix}-controls.tsv`, await listControlDefects(page));
    if (originalViewport) await page.setViewportSize(originalViewport);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
}
