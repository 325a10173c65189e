import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import {
    clickContextMenu,
    enableFeature,
    openPopup,
    pressShortcut,
} from '../support/extension/pages';
import { listItems, waitForSavedItem } from '../support/extension/records';
import { ESSAY_TITLE, ESSAY_URL, VIDEO_URL } from '../support/extension/sitePages';

// Only a real click or key press grants activeTab, so these tests allow every site.
test.beforeEach(async ({ optionsPage, page, account: _ }) => {
    await enableFeature(optionsPage, 'Highlight on every site');
    await page.goto(ESSAY_URL);
});

test('the popup saves a page with its location and tags', async ({
    optionsPage,
    page,
    account,
}) => {
    const popup = await openPopup(optionsPage, page);
    await popup.getByRole('radio', { name: 'Later' }).click();
    await popup.getByLabel('Tags').fill('reading, classics');
    await pressButton(popup, 'Save page');

    await expect(popup.getByRole('status')).toHaveText('Saved in Later');
    const item = await waitForSavedItem(account);
    expect(item).toMatchObject({
        title: ESSAY_TITLE,
        location: 'later',
        tagIds: [expect.any(String), expect.any(String)],
    });
});

test('the popup moves a saved page without duplicating it', async ({
    optionsPage,
    page,
    account,
}) => {
    await pressShortcut(page, 'savePage');
    await expect(page.getByRole('status')).toHaveText('Saved to Margent');
    const popup = await openPopup(optionsPage, page);
    await popup.getByRole('radio', { name: 'Archive' }).click();
    await pressButton(popup, 'Save changes');
    await expect.poll(() => listItems(account)).toMatchObject([{ location: 'archive' }]);
});

test('the shortcut saves text that only the browser rendered', async ({ page, account }) => {
    await page
        .locator('p')
        .last()
        .evaluate((paragraph) => paragraph.append(' For members only.'));
    await pressShortcut(page, 'savePage');
    expect((await waitForSavedItem(account)).contentHtml).toContain('For members only.');
});

test('the context menu saves the page', async ({ page, account }) => {
    await clickContextMenu(page, { menuItemId: 'savePage' });
    expect((await waitForSavedItem(account)).title).toBe(ESSAY_TITLE);
});

test('the context menu saves a link', async ({ page, account }) => {
    const linkUrl = `${ESSAY_URL}/part-2`;
    await clickContextMenu(page, { menuItemId: 'saveLink', linkUrl });
    expect((await waitForSavedItem(account)).sourceUrl).toBe(linkUrl);
});

test('a video is saved with its transcript and chapters', async ({
    optionsPage,
    page,
    account,
}) => {
    await page.goto(VIDEO_URL);
    await pressButton(await openPopup(optionsPage, page), 'Save video');
    expect(await waitForSavedItem(account)).toMatchObject({
        type: 'video',
        title: 'Why We Forget',
        transcript: [
            { start: 0, text: 'We forget.' },
            { start: 60, text: 'We recall.' },
        ],
        chapters: [
            { start: 0, title: 'Forgetting' },
            { start: 60, title: 'Recall' },
        ],
    });
});
