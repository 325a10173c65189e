import { expect, type Page } from '@playwright/test';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { test } from '../support/articleSite';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import { getItemRow, openItemMenu, saveLink, selectLibraryTab } from '../support/library';

async function openWalden(page: Page) {
    await selectLibraryTab(page, 'Favorites');
    await getItemRow(page, 'Walden').click();
}

test('book and highlight details', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openWalden(page);
    await expect(page.getByText('The mass of men')).toBeVisible();
    await captureScreen(page, 'book-detail');

    await pressButton(page, 'More');
    await captureScreen(page, 'book-detail-menu');
    await pressButton(page, 'Edit title');
    await captureScreen(page, 'book-detail-edit-title');
    await pressButton(page, 'Save');

    await pressButton(page, /^The cost of a thing/);
    await expect(page.getByText('Edit text')).toBeVisible();
    await captureScreen(page, 'highlight-detail');

    await pressButton(page, 'Add tag');
    await captureScreen(page, 'tag-picker');
    await pressButton(page, 'Done');
    await pressButton(page, 'More');
    await captureScreen(page, 'highlight-detail-menu');
    await pressButton(page, 'Delete');
    await page.getByText('The mass of men').hover();
    await page.mouse.wheel(0, 480);
    await captureScreen(page, 'book-detail-highlights');
});

test('article details', async ({ page, site }) => {
    await openNewAccount(page, 'library');
    await openItemMenu(page, 'The Case for Reading Slowly');
    await pressButton(page, 'Details and highlights');
    await expect(page.getByText('No highlights yet')).toBeVisible();
    await captureScreen(page, 'item-detail-article');
    await pressButton(page, 'Back');

    await saveLink(page, site.missingUrl);
    await expect(page.getByText('Couldn’t fetch, retry')).toBeVisible();
    await openItemMenu(page, '127.0.0.1');
    await pressButton(page, 'Details and highlights');
    await captureScreen(page, 'item-detail-failed');
});

test('loading and error in details', async ({ page }) => {
    await openNewAccount(page, 'library');
    await failStatements(page, 'FROM items WHERE id = ?');
    await openWalden(page);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'item-detail-error');

    await stallStatements(page, 'FROM items WHERE id = ?');
    await pressButton(page, 'Retry');
    await captureScreen(page, 'item-detail-loading');
});

test('tags', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'More');
    await pressButton(page, /^Tags/);
    await expect(page.getByText('attention')).toBeVisible();
    await captureScreen(page, 'tags');

    await pressButton(page, /^habit/);
    await captureScreen(page, 'tag-highlights');
    await pressButton(page, 'Actions for habit');
    await pressButton(page, 'Rename tag');
    await page.getByRole('textbox', { name: 'Tag name' }).fill('attention');
    await pressButton(page, 'Save');
    await captureScreen(page, 'tag-merge');
    await pressButton(page, 'Merge tags');

    await pressButton(page, /^fiction/);
    await captureScreen(page, 'tag-items');
});

test('trash', async ({ page }) => {
    const { api } = await openNewAccount(page, 'library');
    const [highlight] = (await api.GET('/highlights')).data!.results;
    await api.DELETE('/highlights/{id}', { params: { path: { id: highlight!.id } } });
    for (const { id, type } of (await api.GET('/items')).data!.results) {
        if (type === 'newsletter') await api.DELETE('/items/{id}', { params: { path: { id } } });
    }
    await openTab(page, 'More');
    await pressButton(page, /^Trash/);
    await expect(page.getByRole('button', { name: 'Restore' })).toHaveCount(3);
    await captureScreen(page, 'trash');

    await page.getByRole('radio', { name: 'Highlights' }).click();
    await captureScreen(page, 'trash-highlights');
});

test('no tags and an empty trash', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openTab(page, 'More');
    await pressButton(page, /^Tags/);
    await captureScreen(page, 'tags-empty');
    await pressButton(page, 'Back');
    await pressButton(page, /^Trash/);
    await captureScreen(page, 'trash-empty');
});
