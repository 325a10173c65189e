import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 700;
const THEME_CHANGE_DURATION_MS = 300;

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png. */
export async function captureScreen(page: Page, name: string) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    }
}
