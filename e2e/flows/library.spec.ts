import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount, openSecondDevice, pressButton } from '../support/app';
import { ARTICLE_SENTENCE, ARTICLE_TITLE, test } from '../support/articleSite';
import { createDevice } from '../support/device';
import {
    addFile,
    getItemRow,
    openItemMenu,
    saveLink,
    selectLibraryTab,
    swipeItemRow,
} from '../support/library';

const SAMPLE_ARTICLE = 'The Case for Reading Slowly';

test('a pasted link appears as fetching, then ready, and opens in the reader', async ({
    page,
    context,
    site,
}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openNewAccount(page, 'empty');
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    await page.evaluate((url) => navigator.clipboard.writeText(url), site.articleUrl);
    const resumeResponses = site.pauseResponses();

    await pressButton(page, 'Add');
    await pressButton(page, 'Paste');
    await expect(page.getByRole('textbox', { name: 'Link' })).toHaveValue(site.articleUrl);
    await pressButton(page, 'Save link');
    await expect(page.getByText('Fetching…')).toBeVisible();
    resumeResponses();
    await getItemRow(page, ARTICLE_TITLE).click();

    await expect(page.frameLocator('iframe').getByText(ARTICLE_SENTENCE)).toBeVisible();
});

test('a link that differs only by tracking parameters opens the existing item', async ({
    page,
    site,
}) => {
    await openNewAccount(page, 'empty');
    await saveLink(page, site.articleUrl);
    await expect(getItemRow(page, ARTICLE_TITLE)).toBeVisible();

    await saveLink(page, `${site.articleUrl}?utm_source=newsletter#top`);

    await expect(page.frameLocator('iframe').getByText(ARTICLE_SENTENCE)).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('tab', { name: 'Inbox 1' })).toBeVisible();
});

test('a link saved offline is fetched after reconnecting', async ({ page, context, site }) => {
    await openNewAccount(page, 'empty');
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    await context.setOffline(true);
    await saveLink(page, site.articleUrl);
    await expect(page.getByText('Will fetch when you’re online')).toBeVisible();

    await context.setOffline(false);

    await expect(getItemRow(page, ARTICLE_TITLE)).toBeVisible();
});

test('a link shared to the installed web app is saved', async ({ page, site }) => {
    await openNewAccount(page, 'empty');

    await page.goto(`/?sharedText=${encodeURIComponent(`Read this: ${site.articleUrl}`)}`);

    await expect(getItemRow(page, ARTICLE_TITLE)).toBeVisible();
});

test('an archive and a note made offline reach a second device', async ({
    page,
    context,
    browser,
}) => {
    const account = await openNewAccount(page, 'library');
    const secondPage = await openSecondDevice(browser, account);
    await expect(getItemRow(secondPage, SAMPLE_ARTICLE)).toBeVisible();

    await context.setOffline(true);
    await swipeItemRow(page, SAMPLE_ARTICLE, 'right');
    await pressButton(page, 'Archive');
    await selectLibraryTab(page, 'Favorites');
    await getItemRow(page, 'Walden').click();
    await pressButton(page, /^The mass of men/);
    await pressButton(page, /^Your note Why/i);
    await page.getByRole('textbox', { name: 'Your note' }).fill('Written on the train.');
    await pressButton(page, 'Save');
    await context.setOffline(false);

    await expect(getItemRow(secondPage, SAMPLE_ARTICLE)).toBeHidden();
    await selectLibraryTab(secondPage, 'Archive');
    await expect(getItemRow(secondPage, SAMPLE_ARTICLE)).toBeVisible();
    await selectLibraryTab(secondPage, 'Favorites');
    await getItemRow(secondPage, 'Walden').click();
    await expect(secondPage.getByText('Written on the train.')).toBeVisible();
    await secondPage.close();
});

test('a row deleted with a swipe comes back with Undo', async ({ page }) => {
    await openNewAccount(page, 'library');
    await expect(getItemRow(page, SAMPLE_ARTICLE)).toContainText('Offline');
    await swipeItemRow(page, SAMPLE_ARTICLE, 'left');
    await pressButton(page, 'Delete');
    await expect(getItemRow(page, SAMPLE_ARTICLE)).toBeHidden();

    await pressButton(page, 'Undo');

    await expect(getItemRow(page, SAMPLE_ARTICLE)).toBeVisible();
});

test('scrolling loads further pages and keeps the filters in view', async ({ page }) => {
    const account = await createAccount();
    const device = await createDevice(account);
    await device.store.writeRecords(async (writer) => {
        for (let number = 1; number <= 120; number++) {
            const createdAt = new Date(Date.now() - number * 60_000).toISOString();
            await writer.createRecord('item', {
                type: 'book',
                title: `Volume ${number}`,
                createdAt,
            });
        }
    });
    await device.syncStore();
    await openApp(page, account);
    await page.getByText('Volume 2', { exact: true }).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 4000);
        await expect(page.getByText('Volume 120')).toBeInViewport({ timeout: 1000 });
    }).toPass();

    await expect(page.getByRole('tab', { name: 'Inbox 120' })).toBeInViewport();
});

test('a removed download can be downloaded again by hand', async ({ page }) => {
    await openNewAccount(page, 'library');
    await expect(getItemRow(page, SAMPLE_ARTICLE)).toContainText('Offline');
    await openItemMenu(page, SAMPLE_ARTICLE);
    await pressButton(page, 'Remove download');
    await expect(getItemRow(page, SAMPLE_ARTICLE)).not.toContainText('Offline');

    await openItemMenu(page, SAMPLE_ARTICLE);
    await pressButton(page, 'Download');

    await expect(getItemRow(page, SAMPLE_ARTICLE)).toContainText('Offline');
});

test('an uploaded file keeps its non-ASCII name and opens offline', async ({ page, context }) => {
    await openNewAccount(page, 'empty');
    await addFile(page, '読書ノート.md', 'A commonplace book is a second memory.');
    await expect(getItemRow(page, '読書ノート')).toContainText('Offline');

    await context.setOffline(true);
    await getItemRow(page, '読書ノート').click();

    await expect(page.frameLocator('iframe').getByText('a second memory')).toBeVisible();
});

test('an upload that lost its connection succeeds on Retry', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await page.route('**/files', (route) => route.abort());
    await addFile(page, 'Notes.md', 'A first line.');
    await expect(page.getByRole('alert')).toContainText('Check your connection');

    await page.unroute('**/files');
    await pressButton(page, 'Retry');

    await expect(getItemRow(page, 'Notes')).toBeVisible();
});

test('an upload that was interrupted finishes after a restart', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await page.route('**/files', (route) => route.abort());
    await addFile(page, 'Notes.md', 'A first line.');
    await expect(page.getByRole('alert')).toBeVisible();

    await page.unroute('**/files');
    await page.reload();

    await expect(getItemRow(page, 'Notes')).toBeVisible();
});

test('a damaged PDF is refused with its own message', async ({ page }) => {
    await openNewAccount(page, 'empty');

    await addFile(page, 'Thesis.pdf', '%PDF-1.7 truncated');

    await expect(page.getByRole('alert')).toContainText('This file is damaged');
});
