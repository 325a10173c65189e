import { expect, test } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import { openMoreRow } from '../support/moreTab';

test('stats', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openMoreRow(page, 'Stats');
    await expect(page.getByText('a day on average')).toBeVisible();
    await captureScreen(page, 'stats');

    await page.getByRole('radio', { name: 'Month' }).click();
    await captureScreen(page, 'stats-month');

    await page.getByText('Minutes read').hover();
    await page.mouse.wheel(0, 2000);
    await captureScreen(page, 'stats-calendar');

    await pressButton(page, 'Share your stats');
    await captureScreen(page, 'share-stats');
});

test('empty stats', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Stats');
    await expect(page.getByText('Nothing read this week')).toBeVisible();
    await captureScreen(page, 'stats-empty');
});

for (const [state, injectFault] of Object.entries({
    loading: stallStatements,
    error: failStatements,
})) {
    test(`stats ${state}`, async ({ page }) => {
        await openNewAccount(page, 'empty');
        await injectFault(page, 'AS recalledCount');
        await openMoreRow(page, 'Stats');
        await captureScreen(page, `stats-${state}`);
    });
}
