import { expect, test } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { PRODUCTION_WEB_URL } from '../support/environment';
import { openScan, swipeLines, takePhoto } from '../support/scan';

test('scan', async ({ page, context }) => {
    await context.grantPermissions(['camera']);
    await openNewAccount(page, 'library');
    await openScan(page);
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    await captureScreen(page, 'scan-camera');

    await takePhoto(page);
    await swipeLines(page, 0, 4);
    await pressButton(page, 'Choose a book');
    await page.getByLabel('Search, or type a new title').fill('Wal');
    await captureScreen(page, 'scan-book');

    await page
        .getByRole('dialog')
        .getByRole('button', { name: /Walden/ })
        .click();
    await captureScreen(page, 'scan-lines');
});

for (const result of ['empty', 'failed']) {
    test(`scan whose result is ${result}`, async ({ page, context }) => {
        await context.grantPermissions(['camera']);
        await openNewAccount(page, 'empty');
        await page.evaluate((value) => localStorage.setItem('fakeScanResult', value), result);
        await openScan(page);
        await takePhoto(page);
        await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
        await captureScreen(page, `scan-${result}`);
    });
}

test('camera permission', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openScan(page);
    await expect(page.getByText('Scan a printed page')).toBeVisible();
    await captureScreen(page, 'scan-permission');

    await pressButton(page, 'Continue');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'scan-permission-denied');
});

test.describe('in the production web build', () => {
    test.use({ baseURL: PRODUCTION_WEB_URL });

    test('scan needs the phone app', async ({ page }) => {
        await openNewAccount(page, 'empty');
        await openScan(page);
        await expect(page.getByText('Scanning needs the phone app')).toBeVisible();
        await captureScreen(page, 'scan-web');
    });
});
