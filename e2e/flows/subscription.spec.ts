import { expect, test } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount, pressButton } from '../support/app';
import { API_URL } from '../support/environment';
import { getItemRow, openAddSheet, saveLink } from '../support/library';

test('a lapsed user who tries Add sees the Paywall, and existing items still open', async ({
    page,
}) => {
    await openNewAccount(page, 'lapsed');
    await page.getByRole('tab', { name: /^Favorites/ }).click();
    await expect(getItemRow(page, 'Walden')).toBeVisible();

    await openAddSheet(page);
    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();

    await pressButton(page, 'Close');
    await getItemRow(page, 'Walden').click();
    await expect(page.getByText(/I went to the woods/).last()).toBeVisible();
});

test('subscribing unlocks Add', async ({ page }) => {
    await openNewAccount(page, 'lapsed');
    await pressButton(page, 'See plans');

    await pressButton(page, 'Subscribe');

    await openAddSheet(page);
    await expect(page.getByRole('button', { name: 'Save link' })).toBeVisible();
});

test('subscribing resends a link that was saved offline after the trial ended', async ({
    page,
}) => {
    const account = await createAccount('lapsed');
    const url = `${API_URL}/health`;
    await page.route('**/sync', (route) => route.abort());
    await openApp(page, { ...account, user: { ...account.user, subscriptionStatus: 'trial' } });
    await saveLink(page, url);
    const rejection = page.waitForResponse('**/sync');
    await page.unroute('**/sync');
    expect(await (await rejection).text()).toContain('subscription_required');

    await pressButton(page, 'See plans');
    await pressButton(page, 'Subscribe');

    const listItems = async () =>
        (await account.api.GET('/items', { params: { query: { url } } })).data?.results;
    await expect.poll(listItems).toHaveLength(1);
});
