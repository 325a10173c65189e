import { expect, test } from '@playwright/test';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';

const QUOTE_SQL_FRAGMENT = 'substr(highlights.id';

test('feed and sharing', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'Feed');
    await expect(page.getByText('Quote of the day')).toBeVisible();
    await captureScreen(page, 'feed');

    await page.getByRole('button', { name: 'Share', exact: true }).first().click();
    await captureScreen(page, 'share-highlight');

    const download = page.waitForEvent('download');
    await pressButton(page, 'Share as image');
    await (await download).saveAs('screenshots/share-highlight-image.png');
});

test('empty feed', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openTab(page, 'Feed');
    await expect(page.getByText('No highlights yet')).toBeVisible();
    await captureScreen(page, 'feed-empty');
});

for (const [state, injectFault] of Object.entries({
    loading: stallStatements,
    error: failStatements,
})) {
    test(`feed ${state}`, async ({ page }) => {
        await openNewAccount(page, 'empty');
        await injectFault(page, QUOTE_SQL_FRAGMENT);
        await openTab(page, 'Feed');
        await captureScreen(page, `feed-${state}`);
    });
}
