import { expect, test } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import {
    chooseImportFile,
    CLIPPINGS_PATH,
    importClippings,
    openImportScreen,
    previewClippings,
} from '../support/imports';

test.beforeEach(async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openImportScreen(page);
});

test('a Kindle import previews 2 books and 12 highlights, creates them, and adds 0 the second time', async ({
    page,
}) => {
    await previewClippings(page);
    await expect(page.getByRole('group', { name: 'New books: 2' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'New highlights: 12' })).toBeVisible();

    await pressButton(page, 'Confirm');
    await pressButton(page, 'Go to Library');
    await expect(page.getByRole('button', { name: /Walden.*7 highlights/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Meditations.*5 highlights/ })).toBeVisible();

    await openImportScreen(page);
    await previewClippings(page);
    await expect(page.getByRole('group', { name: 'New highlights: 0' })).toBeVisible();
});

test('a finished import can be practiced at once', async ({ page }) => {
    await importClippings(page);

    await pressButton(page, 'Practice now');

    await expect(page.getByText(/1 of 10/)).toBeVisible();
});

test('a preview can be confirmed after the app restarts', async ({ page }) => {
    await previewClippings(page);
    await expect(page.getByText('Ready to import')).toBeVisible();
    await page.goto('/');

    await openImportScreen(page);
    await pressButton(page, /^12 highlights to confirm/);
    await pressButton(page, 'Confirm');

    await expect(page.getByText('12 highlights added')).toBeVisible();
});

test('a file given to the wrong source leads to the right one', async ({ page }) => {
    await pressButton(page, /^Kobo/);
    await chooseImportFile(page, CLIPPINGS_PATH);

    await pressButton(page, 'Switch to Kindle');

    await expect(page.getByRole('heading', { name: 'Import from Kindle' })).toBeVisible();
});
