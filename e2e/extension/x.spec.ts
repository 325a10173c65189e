import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import { enableFeature, openPopup, pressShortcut, readStorage } from '../support/extension/pages';
import { listItems, waitForSavedItem } from '../support/extension/records';
import { BOOKMARKS_URL, THREAD_URL } from '../support/extension/sitePages';

const REPLY_URL = 'https://x.com/lamb/status/104';
const THREAD_HTML = /tasted,.*swallowed,.*digested\.<\/p><\/section>$/s;

test.beforeEach(({ optionsPage, account: _ }) => enableFeature(optionsPage, 'X bookmarks'));

for (const [layout, query] of [
    ['with', '?testIds'],
    ['without', ''],
]) {
    test(`a thread in the layout ${layout} test ids is saved as one item`, async ({
        optionsPage,
        page,
        account,
    }) => {
        await page.goto(THREAD_URL + query);
        await pressButton(await openPopup(optionsPage, page), 'Save thread');
        expect(await waitForSavedItem(account)).toMatchObject({
            type: 'tweet',
            author: 'BACON',
            contentHtml: expect.stringMatching(THREAD_HTML),
        });
    });
}

test('a thread that the page truncates is saved from the response of X', async ({
    optionsPage,
    page,
    account,
}) => {
    await page.goto(`${THREAD_URL}?truncated`);
    await expect.poll(() => readStorage(optionsPage, 'session')).toHaveProperty('observedPosts');
    await pressShortcut(page, 'savePage');
    expect((await waitForSavedItem(account)).contentHtml).toMatch(THREAD_HTML);
});

test('bookmarks are imported as the page loads them', async ({ page, account }) => {
    await page.goto(BOOKMARKS_URL);
    await waitForSavedItem(account);
    await pressButton(page, 'Load more');
    await expect
        .poll(() => listItems(account))
        .toMatchObject([{ sourceUrl: REPLY_URL }, { sourceUrl: THREAD_URL }]);
});

test('a bookmark does not restore a deleted item', async ({ page, account }) => {
    await account.api.POST('/captures', {
        body: { url: THREAD_URL, posts: [{ text: 'Deleted' }] },
    });
    const { id } = await waitForSavedItem(account);
    await account.api.DELETE('/items/{id}', { params: { path: { id } } });
    await page.goto(BOOKMARKS_URL);
    await pressButton(page, 'Load more');
    await expect.poll(() => listItems(account)).toMatchObject([{ sourceUrl: REPLY_URL }]);
});
