import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/extension/fixtures';
import {
    clickHighlight,
    connectExtension,
    enableFeature,
    getMenu,
    highlightOnPage,
    openPopup,
    revokeTokens,
    submitCredentials,
} from '../support/extension/pages';
import { ESSAY_URL, OTHER_SENTENCE, SENTENCE } from '../support/extension/sitePages';
import { selectText } from '../support/reader';

/** Fits the viewport to the content, as a browser does for a popup. */
async function captureWholePage(page: Page, name: string, width = 390) {
    await page.setViewportSize({ width, height: 600 });
    const { height } = (await page.locator('body').boundingBox())!;
    await page.setViewportSize({ width, height: Math.ceil(height) });
    await captureScreen(page, `extension-${name}`);
}

test('connecting', async ({ optionsPage }) => {
    await captureWholePage(await openPopup(optionsPage, optionsPage), 'popup-disconnected');
    await captureWholePage(optionsPage, 'options-connect');
    await submitCredentials(optionsPage, 'mgt_unknown');
    await expect(optionsPage.getByRole('alert')).toBeVisible();
    await captureWholePage(optionsPage, 'options-connect-error');
});

test('options page', async ({ optionsPage, sites, account }) => {
    await enableFeature(optionsPage, 'Kindle sync');
    await enableFeature(optionsPage, 'X bookmarks');
    await pressButton(optionsPage, 'Sync now');
    await expect(optionsPage.getByText('6 new highlights')).toBeVisible();
    await captureWholePage(optionsPage, 'options');
    await captureWholePage(optionsPage, 'options-wide', 900);

    sites.isSignedInToAmazon = false;
    const popup = await openPopup(optionsPage, optionsPage);
    await pressButton(popup, 'Sync now');
    await expect(popup.getByRole('link', { name: 'Sign in to Amazon' })).toBeVisible();
    await captureWholePage(popup, 'popup-signed-out');

    await revokeTokens(account);
    await optionsPage.reload();
    await expect(optionsPage.getByLabel('Personal token')).toBeVisible();
    await captureWholePage(optionsPage, 'options-revoked', 320);
});

test('popup', async ({ optionsPage, page, sites, account }) => {
    for (const name of ['essays', 'memory', 'reading'])
        await account.api.POST('/tags', { body: { name } });
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
    const popup = await openPopup(optionsPage, page);
    await pressButton(popup, 'Add tag reading');
    await captureWholePage(popup, 'popup');

    sites.isApiReachable = false;
    await pressButton(popup, 'Save page');
    await expect(popup.getByRole('alert')).toBeVisible();
    await captureWholePage(popup, 'popup-offline');

    sites.isApiReachable = true;
    await pressButton(popup, 'Try again');
    await expect(popup.getByRole('status')).toHaveText('Saved in Inbox');
    await enableFeature(optionsPage, 'Kindle sync');
    sites.stalledAsin = 'B02';
    await pressButton(popup, 'Sync now');
    await expect(popup.getByText('Book 2 of 3')).toBeVisible();
    await captureWholePage(popup, 'popup-saved');
});

test('popup of a lapsed account', async ({ optionsPage, page }) => {
    await connectExtension(optionsPage, await createAccount('lapsed'));
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
    await captureWholePage(await openPopup(optionsPage, page), 'popup-lapsed');
});

test('selection menu', async ({ optionsPage, page, account: _ }) => {
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
    await highlightOnPage(page, SENTENCE, 'Green');
    await expect(page.getByRole('status')).toBeVisible();
    await selectText(page, OTHER_SENTENCE);
    await expect(getMenu(page)).toBeVisible();
    await captureScreen(page, 'extension-selection-menu');

    await pressButton(page, 'Note');
    await page.keyboard.type('Compare with Bacon on studies.');
    await captureScreen(page, 'extension-note');

    await pressButton(page, 'Save note');
    await clickHighlight(page, 'green');
    await captureScreen(page, 'extension-highlight-menu');
});
