import { expect, type Page } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import { test } from '../support/articleSite';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import {
    addFile,
    getItemRow,
    openAddSheet,
    openItemMenu,
    saveLink,
    selectLibraryTab,
    swipeItemRow,
} from '../support/library';

const LIST_STATEMENT = 'ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?';

async function openFullLibrary(page: Page) {
    const account = await openNewAccount(page, 'library');
    await expect(getItemRow(page, 'Why We Forget')).toContainText('Offline');
    return account;
}

test('library', async ({ page }) => {
    await openFullLibrary(page);
    await captureScreen(page, 'library');

    await swipeItemRow(page, 'Why We Forget', 'right');
    await captureScreen(page, 'library-swipe-leading');
    await swipeItemRow(page, 'On walking', 'left');
    await captureScreen(page, 'library-swipe-trailing');
    await pressButton(page, 'Favorite');
    await expect(page.getByText('Added to Favorites')).toBeVisible();

    await openItemMenu(page, 'The Case for Reading Slowly');
    await captureScreen(page, 'library-item-menu');
    await pressButton(page, 'Close');

    await getItemRow(page, 'Why We Forget').hover();
    await page.mouse.wheel(0, 420);
    await captureScreen(page, 'library-scrolled');

    await pressButton(page, /^Sort/);
    await captureScreen(page, 'library-sort');
    await pressButton(page, 'Close');

    await selectLibraryTab(page, 'Later');
    await pressButton(page, 'Articles');
    await captureScreen(page, 'library-empty-filter');
});

test('fetching, failed and offline rows', async ({ page, context, site }) => {
    await openFullLibrary(page);
    await saveLink(page, site.missingUrl);
    await expect(page.getByText('Couldn’t fetch, retry')).toBeVisible();
    site.pauseResponses();
    await saveLink(page, site.articleUrl);
    await expect(page.getByText('Fetching…')).toBeVisible();
    await captureScreen(page, 'library-fetching');

    await context.setOffline(true);
    await swipeItemRow(page, 'The Case for Reading Slowly', 'right');
    await pressButton(page, 'Archive');
    await captureScreen(page, 'library-offline');
    await openAddSheet(page);
    await captureScreen(page, 'add-offline');
});

test('add', async ({ page }) => {
    await openFullLibrary(page);
    await openAddSheet(page);
    await page.getByRole('textbox', { name: 'Link' }).fill('example.org/long-walks');
    await captureScreen(page, 'add');

    await page.getByRole('textbox', { name: 'Link' }).fill('long walks');
    await pressButton(page, 'Save link');
    await captureScreen(page, 'add-invalid-link');
    await pressButton(page, 'Close');

    await addFile(page, 'Field notes.pdf', '%PDF-1.7 truncated');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'upload-refused');
    await pressButton(page, 'Dismiss');

    const session = await page.context().newCDPSession(page);
    await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: 100_000,
    });
    await addFile(page, 'Reading journal.md', 'A line of notes.\n'.repeat(100_000));
    await expect(page.getByText(/Uploading… [2-9]\d%/)).toBeVisible();
    await captureScreen(page, 'upload-progress');
});

test('empty library', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
    await captureScreen(page, 'library-empty');

    await addFile(page, 'Notes.md', '# Notes\n\nA first line.');
    await expect(getItemRow(page, 'Notes')).toBeVisible();
    await selectLibraryTab(page, 'Later');
    await captureScreen(page, 'library-empty-tab');
});

test('lapsed library', async ({ page }) => {
    await openNewAccount(page, 'lapsed');
    await expect(getItemRow(page, 'Why We Forget')).toBeVisible();
    await captureScreen(page, 'library-lapsed');
});

test('first sync', async ({ page, context }) => {
    await page.route('**/sync', () => {});
    await openNewAccount(page, 'empty');
    await expect(page.getByText('Getting your library')).toBeVisible();
    await captureScreen(page, 'library-first-sync');

    await context.setOffline(true);
    await expect(page.getByText('Couldn’t get your library')).toBeVisible();
    await captureScreen(page, 'library-first-sync-offline');
});

test('loading and error', async ({ page }) => {
    await openFullLibrary(page);
    await failStatements(page, LIST_STATEMENT);
    await selectLibraryTab(page, 'Later');
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'library-error');

    await stallStatements(page, LIST_STATEMENT);
    await page.reload();
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureScreen(page, 'library-loading');
});

test('narrow phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openFullLibrary(page);
    await captureScreen(page, 'library-narrow');
    await openAddSheet(page);
    await captureScreen(page, 'add-narrow');
    await pressButton(page, 'Close');
    await openItemMenu(page, 'The Case for Reading Slowly');
    await pressButton(page, 'Details and highlights');
    await captureScreen(page, 'item-detail-narrow');
});
