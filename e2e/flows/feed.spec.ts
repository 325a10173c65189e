import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openNewAccount, openTab, pressButton } from '../support/app';

test.beforeEach(async ({ page }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'Feed');
});

test('the feed continues after every highlight has appeared', async ({ page }) => {
    await page.getByText('Quote of the day').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 600);
        await expect(page.getByText('You’ve seen them all.')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
});

test('a browser without a share sheet downloads the image', async ({ page }) => {
    await page.getByRole('button', { name: 'Share', exact: true }).first().click();
    const download = page.waitForEvent('download');

    await pressButton(page, 'Share as image');

    const image = await readFile(await (await download).path());
    expect(image.toString('ascii', 1, 4)).toBe('PNG');
});
