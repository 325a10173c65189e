import { expect } from '@playwright/test';

import { generateEmail } from '../support/accounts';
import { ARTICLE_SENTENCE, ARTICLE_TITLE, test } from '../support/articleSite';
import { getItemRow, saveLink } from '../support/library';
import { signInWithEmail } from '../support/signIn';

test.describe('after a relaunch with the network cut', () => {
    test.beforeEach(async ({ page, context, site }) => {
        await signInWithEmail(page, generateEmail());
        await saveLink(page, site.articleUrl);
        await expect(getItemRow(page, ARTICLE_TITLE)).toContainText('Offline');
        await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
        await context.setOffline(true);
        await page.reload();
    });

    test('sign-in is skipped and downloaded rows show the offline badge', async ({ page }) => {
        await expect(getItemRow(page, ARTICLE_TITLE)).toContainText('Offline');
    });

    test('a downloaded article opens with its image', async ({ page }) => {
        await getItemRow(page, ARTICLE_TITLE).click();

        const reader = page.frameLocator('iframe');
        await expect(reader.getByText(ARTICLE_SENTENCE)).toBeVisible();
        await expect(reader.getByAltText('A path')).toHaveJSProperty('naturalWidth', 512);
    });
});
