import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { readData } from '@/services/api/client';

import { type Account, createAccount } from '../support/accounts';
import { openApp, openNewAccount, pressButton } from '../support/app';
import { chooseOption, connectNotion, openNotionExport } from '../support/exports';
import { chooseImportFile, openImportScreen } from '../support/imports';
import { openMoreRow } from '../support/moreTab';

const CREATED_AT = '2024-03-03T21:05:00.000Z';

async function addBook({ api }: Account, title: string, texts: string[]) {
    const item = await readData(api.POST('/items', { body: { type: 'book', title } }));
    for (const [sortOrder, text] of texts.entries()) {
        const body = { itemId: item.id, text, sortOrder, createdAt: CREATED_AT };
        await api.POST('/highlights', { body });
    }
}

async function openWithThreeHighlights(page: Page) {
    const account = await createAccount();
    await addBook(account, 'Walden', ['Simplify.', 'Größe', '=1+1']);
    await openApp(page, account);
    return account;
}

async function downloadExport(page: Page, formatName: string) {
    await openMoreRow(page, 'Export');
    await chooseOption(page, formatName);
    const downloadEvent = page.waitForEvent('download');
    await pressButton(page, new RegExp(`^Export (for )?${formatName}$`));
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('a CSV export of 3 highlights has a header and 3 rows', async ({ page }) => {
    await openWithThreeHighlights(page);

    const { name, buffer } = await downloadExport(page, 'CSV');

    expect(name).toMatch(/^margent-[\d-]+\.csv$/);
    expect(buffer.toString().trimEnd().split('\r\n')).toEqual([
        '\uFEFFtext,note,item title,tags,createdAt',
        `Simplify.,,Walden,,${CREATED_AT}`,
        `Größe,,Walden,,${CREATED_AT}`,
        `'=1+1,,Walden,,${CREATED_AT}`,
    ]);
});

test('a lapsed user exports Markdown', async ({ page }) => {
    await openNewAccount(page, 'lapsed');

    const { buffer } = await downloadExport(page, 'Markdown');

    expect(buffer.toString()).toContain('> [!quote]');
});

test('an Obsidian export imports into an empty account', async ({ page, browser }) => {
    await openWithThreeHighlights(page);
    const file = await downloadExport(page, 'Obsidian');
    const secondPage = await browser.newPage();
    await openNewAccount(secondPage, 'empty');

    await openImportScreen(secondPage);
    await pressButton(secondPage, /^Markdown/);
    await chooseImportFile(secondPage, { ...file, mimeType: 'application/zip' });
    await pressButton(secondPage, 'Confirm');

    await expect(secondPage.getByText('3 highlights added').last()).toBeVisible();
    await secondPage.close();
});

test('a second Notion export adds only the new highlight', async ({ page }) => {
    const account = await openWithThreeHighlights(page);
    await openNotionExport(page);
    await connectNotion(page);
    await chooseOption(page, 'Reading notes');
    await pressButton(page, 'Export to Notion');
    await expect(page.getByText('Added 3 highlights')).toBeVisible();
    await pressButton(page, 'Done');

    await addBook(account, 'Meditations', ['Waste no more time.']);
    await openNotionExport(page);
    await pressButton(page, 'Export to Notion');

    await expect(page.getByText('Added 1 highlight')).toBeVisible();
});
