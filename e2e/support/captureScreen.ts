import path from 'node:path';

import type { Page } from '@playwright/test';

import { auditScreen } from './auditScreen';

const ANIMATION_DURATION_MS = 700;
// Includes the message that carries the theme to the reader's frame.
const THEME_CHANGE_DURATION_MS = 600;

/**
 * Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. If SCREEN_AUDIT_DIRECTORY is
 * set, writes the output of auditScreen to that directory instead.
 */
export async function captureScreen(page: Page, name: string) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const auditDirectory = process.env.SCREEN_AUDIT_DIRECTORY;
    if (auditDirectory) {
        await auditScreen(page, path.join(auditDirectory, name));
        return;
    }
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    }
}
