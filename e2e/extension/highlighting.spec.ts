import { expect } from '@playwright/test';

import { readData } from '@/services/api/client';

import { openApp, pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import {
    advanceAlarm,
    clickHighlight,
    enableFeature,
    getMenu,
    highlightOnPage,
    listPaintedTexts,
    pressShortcut,
    readStorage,
} from '../support/extension/pages';
import { listHighlights, waitForSavedItem } from '../support/extension/records';
import {
    ESSAY_TITLE,
    ESSAY_URL,
    OTHER_SENTENCE,
    renderEssayPage,
    SENTENCE,
} from '../support/extension/sitePages';
import { openInReader, selectText } from '../support/reader';

test.beforeEach(async ({ optionsPage, page, account: _ }) => {
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
});

test('a highlight is painted in its color after a reload', async ({ page }) => {
    await highlightOnPage(page, SENTENCE, 'Green');
    await expect(page.getByRole('status')).toHaveText('Saved to Margent');
    await page.reload();
    await expect.poll(() => listPaintedTexts(page, 'green')).toEqual([SENTENCE]);
});

test('a highlight is painted in the reader of the app', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE);
    await waitForSavedItem(account);
    await openApp(page, account);
    const reader = await openInReader(page, ESSAY_TITLE);
    await expect(reader.locator('mark')).toHaveText(SENTENCE);
});

test('a highlight has a card that is due tomorrow in the app', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE);
    await waitForSavedItem(account);
    await openApp(page, account);
    await openInReader(page, ESSAY_TITLE);
    await pressButton(page, 'Item actions');
    await pressButton(page, /^Details and highlights/);
    await expect(page.getByRole('button', { name: SENTENCE })).toContainText(/tomorrow/i);
});

test('a highlight from another device is painted', async ({ optionsPage, page, account }) => {
    const body = { url: ESSAY_URL, html: renderEssayPage(new URL(ESSAY_URL)) };
    const item = await readData(account.api.POST('/captures', { body }));
    await account.api.POST('/highlights', { body: { itemId: item.id, text: SENTENCE } });
    await advanceAlarm(optionsPage, 'refreshAccount');
    await expect.poll(() => readStorage(optionsPage, 'local')).toHaveProperty('indexUpdatedAt');
    await page.goto(`${ESSAY_URL}?utm_source=mail`);
    await expect.poll(() => listPaintedTexts(page)).toEqual([SENTENCE]);
});

test('a note is saved with its highlight', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE, 'Note');
    await page.keyboard.type('Read <b>slowly</b>');
    await pressButton(page, 'Save note');
    await expect
        .poll(() => listHighlights(account))
        .toMatchObject([{ text: SENTENCE, note: 'Read <b>slowly</b>', origin: 'extension' }]);
});

test('a click outside the editor keeps the typed note', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE, 'Note');
    await page.keyboard.type('Draft');
    await page.getByRole('heading').click();
    await expect.poll(() => listHighlights(account)).toMatchObject([{ note: 'Draft' }]);
});

test('the menu of a highlight changes its color', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE);
    await clickHighlight(page);
    await pressButton(page, 'Pink');
    await expect.poll(() => listHighlights(account)).toMatchObject([{ color: 'pink' }]);
});

test('Remove deletes a highlight', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE);
    await expect.poll(() => listHighlights(account)).toHaveLength(1);
    await clickHighlight(page);
    await pressButton(page, 'Remove');
    await expect.poll(() => listHighlights(account)).toEqual([]);
});

test('Undo restores a removed highlight for further edits', async ({ page, account }) => {
    await highlightOnPage(page, SENTENCE);
    await expect(page.getByRole('status')).toHaveText('Saved to Margent');
    await clickHighlight(page);
    await pressButton(page, 'Remove');
    await pressButton(page, 'Undo');
    await clickHighlight(page);
    await pressButton(page, 'Blue');
    await expect.poll(() => listHighlights(account)).toMatchObject([{ color: 'blue' }]);
});

test('the shortcut highlights in the last color', async ({ page }) => {
    await highlightOnPage(page, SENTENCE, 'Blue');
    await selectText(page, OTHER_SENTENCE);
    await pressShortcut(page, 'highlightSelection');
    await expect.poll(() => listPaintedTexts(page, 'blue')).toEqual([SENTENCE, OTHER_SENTENCE]);
});

test('a selection made with the mouse opens the menu', async ({ page }) => {
    await page.getByRole('heading').dblclick({ position: { x: 10, y: 20 } });
    await expect(getMenu(page)).toBeVisible();
});

test('a selection over 8,000 characters is refused', async ({ page }) => {
    const text = 'long '.repeat(1601);
    await page
        .locator('p')
        .first()
        .evaluate((paragraph, content) => paragraph.append(content), text);
    await highlightOnPage(page, text);
    await expect(page.getByRole('alert')).toContainText('8,000 characters');
});
