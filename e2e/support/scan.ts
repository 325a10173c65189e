import type { Page } from '@playwright/test';

import { pressButton } from './app';

export async function openScan(page: Page) {
    await pressButton(page, /^Add( to library)?$/);
    await pressButton(page, /^Scan page/);
}

/** Drags from the recognized line at `startIndex` to the one at `endIndex`. */
export async function swipeLines(page: Page, startIndex: number, endIndex: number) {
    await page.getByRole('checkbox').nth(startIndex).hover();
    await page.mouse.down();
    const box = (await page.getByRole('checkbox').nth(endIndex).boundingBox())!;
    await page.mouse.move(box.x + box.width - 10, box.y + box.height / 2, { steps: 8 });
    await page.mouse.up();
}

export async function takePhoto(page: Page) {
    // In a browser, expo-camera reports that it is ready before the first frame has arrived.
    await page.waitForFunction(
        () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
    );
    await pressButton(page, 'Take photo');
}
