import { expect } from '@playwright/test';

import { test } from '../support/extension/fixtures';
import {
    enableFeature,
    getMenu,
    highlightOnPage,
    listPaintedTexts,
    openPopup,
} from '../support/extension/pages';
import { ESSAY_URL, SENTENCE } from '../support/extension/sitePages';
import { selectText } from '../support/reader';

test.beforeEach(async ({ optionsPage, page, account: _ }) => {
    await page.goto(ESSAY_URL);
    await enableFeature(optionsPage, 'Highlight on every site');
});

for (const path of ['/overriding-styles', '/strict-policy']) {
    test(`the menu keeps its styles on ${path}`, async ({ page }) => {
        await page.goto(new URL(path, ESSAY_URL).href);
        await selectText(page, SENTENCE);
        const button = getMenu(page).getByRole('button', { name: 'Highlight' });
        await expect(button).toHaveCSS('font-size', '13px');
        await expect(button).toHaveCSS('letter-spacing', 'normal');
    });
}

test('a page without highlights is unchanged until text is selected', async ({ page }) => {
    await page.addInitScript(() => {
        const observer = new MutationObserver((records) => {
            const names = records.flatMap(({ addedNodes }) =>
                [...addedNodes].map((node) => node.nodeName),
            );
            sessionStorage.addedNodeNames = (sessionStorage.addedNodeNames ?? '') + names.join();
        });
        document.addEventListener('readystatechange', () =>
            observer.observe(document, { childList: true, subtree: true }),
        );
    });
    await page.reload();
    await expect(page.locator('margent-overlay')).not.toBeAttached();
    await selectText(page, SENTENCE);
    await expect(getMenu(page)).toBeVisible();
    expect(await page.evaluate(() => [sessionStorage.addedNodeNames, CSS.highlights.size])).toEqual(
        ['MARGENT-OVERLAY', 0],
    );
});

test('the server is not asked about a page outside the library', async ({ page, sites }) => {
    await page.goto(`${ESSAY_URL}/private`);
    await selectText(page, SENTENCE);
    await expect(getMenu(page)).toBeVisible();
    // The background sends requests in order, so this save completes after any lookup.
    await page.goto(ESSAY_URL);
    await highlightOnPage(page, SENTENCE);
    await expect(page.getByRole('status')).toHaveText('Saved to Margent');
    expect(sites.requestUrls.filter(({ search }) => search.includes('private'))).toEqual([]);
});

test.describe('with a highlight', () => {
    test.beforeEach(async ({ page }) => {
        await highlightOnPage(page, SENTENCE);
        await expect(page.getByRole('status')).toHaveText('Saved to Margent');
    });

    test('it is painted again after the page replaces its text', async ({ page }) => {
        await page
            .locator('article')
            .evaluate((article) => article.replaceWith(article.cloneNode(true)));
        await expect.poll(() => listPaintedTexts(page)).toEqual([SENTENCE]);
    });

    test('it follows navigation within the document', async ({ page }) => {
        await page.evaluate(() => history.pushState(null, '', '/other'));
        await expect.poll(() => listPaintedTexts(page)).toEqual([]);
        await page.goBack();
        await expect.poll(() => listPaintedTexts(page)).toEqual([SENTENCE]);
    });

    test('it is cleared when highlighting is switched off', async ({ optionsPage, page }) => {
        await optionsPage.getByRole('switch', { name: 'Highlight on every site' }).click();
        await expect.poll(() => listPaintedTexts(page)).toEqual([]);
    });

    test('it is painted when the popup switches on its site alone', async ({
        optionsPage,
        page,
    }) => {
        // X keeps the host permission granted, which stands in for the popup's activeTab.
        await enableFeature(optionsPage, 'X bookmarks');
        await optionsPage.getByRole('switch', { name: 'Highlight on every site' }).click();
        await expect.poll(() => listPaintedTexts(page)).toEqual([]);
        await enableFeature(await openPopup(optionsPage, page), 'Highlight on this site');
        await expect.poll(() => listPaintedTexts(page)).toEqual([SENTENCE]);
    });
});
