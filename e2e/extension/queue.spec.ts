import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import {
    advanceAlarm,
    connectExtension,
    enableFeature,
    highlightOnPage,
    listPaintedTexts,
    openPopup,
    revokeTokens,
    stopBackgroundWorker,
} from '../support/extension/pages';
import { listHighlights, waitForSavedItem } from '../support/extension/records';
import { ESSAY_URL, SENTENCE } from '../support/extension/sitePages';

test.describe('a highlight made while the server is unreachable', () => {
    test.beforeEach(async ({ optionsPage, page, sites, account: _ }) => {
        await enableFeature(optionsPage, 'Highlight on every site');
        await page.goto(ESSAY_URL);
        sites.isApiReachable = false;
        await highlightOnPage(page, SENTENCE);
        await expect(page.getByRole('alert')).toContainText('It will be sent');
    });

    test('is painted after a reload', async ({ page }) => {
        await page.reload();
        await expect.poll(() => listPaintedTexts(page)).toEqual([SENTENCE]);
    });

    test('is sent with its page after the tab and the worker are gone', async ({
        optionsPage,
        page,
        sites,
        account,
    }) => {
        await page.close();
        await stopBackgroundWorker(optionsPage);
        sites.isApiReachable = true;
        await advanceAlarm(optionsPage, 'flushQueue');
        await expect.poll(() => listHighlights(account)).toMatchObject([{ text: SENTENCE }]);
        expect((await waitForSavedItem(account)).contentHtml).toContain(SENTENCE);
    });

    test('is sent by Try again', async ({ optionsPage, page, sites, account }) => {
        const popup = await openPopup(optionsPage, page);
        await expect(popup.getByRole('alert')).toContainText('2 changes are waiting');
        sites.isApiReachable = true;
        await pressButton(popup, 'Try again');
        await expect.poll(() => listHighlights(account)).toHaveLength(1);
    });

    test('makes Disconnect ask first', async ({ optionsPage }) => {
        await expect(optionsPage.getByRole('alert')).toContainText('2 changes are waiting');
        await pressButton(optionsPage, 'Disconnect');
        await expect(optionsPage.getByText('Disconnect and lose unsent changes?')).toBeVisible();
    });
});

test('a highlight made with a revoked token is sent after reconnecting', async ({
    optionsPage,
    page,
    account,
}) => {
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
    await revokeTokens(account);
    await highlightOnPage(page, SENTENCE);
    await expect(page.getByRole('alert')).toContainText('Your token was revoked');
    await connectExtension(optionsPage, account);
    await expect.poll(() => listHighlights(account)).toMatchObject([{ text: SENTENCE }]);
});

test('a lapsed account is told to subscribe', async ({ optionsPage, page }) => {
    await connectExtension(optionsPage, await createAccount('lapsed'));
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
    await highlightOnPage(page, SENTENCE);
    await expect(page.getByRole('alert')).toContainText('Subscribe in the Margent app');
});
