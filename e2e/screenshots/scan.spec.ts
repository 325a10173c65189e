import path from 'node:path';

import { expect, test } from '@playwright/test';

import { buildBookPage } from '../../dev/fakes/bookPage';
import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_PORT, LAUNCH_OPTIONS, PRODUCTION_WEB_URL } from '../support/environment';
import { openScan, swipeLines, takePhoto } from '../support/scan';

// One JPEG image is a valid Motion JPEG video.
const CAMERA_VIDEO_PATH = path.resolve(`test-results/${API_PORT}/camera.mjpeg`);

test.use({
    launchOptions: {
        ...LAUNCH_OPTIONS,
        args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`],
    },
});

test.beforeAll('write the video of the fake camera', async ({ browser }) => {
    const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
    // expo-camera mirrors a camera that reports no facing mode, so the image is mirrored too.
    await page.setContent(`
        <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: #5b4636">
            <img src="${buildBookPage().imageUri}" style="width: 84%; scale: -1 1; rotate: 1.5deg; box-shadow: 0 8px 24px #0008">
        </body>`);
    await page.screenshot({ path: CAMERA_VIDEO_PATH, type: 'jpeg' });
    await page.close();
});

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

    await pressButton(page, 'Show lines as a list');
    await captureScreen(page, 'scan-line-list');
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
