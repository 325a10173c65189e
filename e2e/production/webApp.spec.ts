import { expect, test } from '@playwright/test';

import { generateEmail } from '../support/accounts';
import { openNewAccount } from '../support/app';
import { signInWithEmail } from '../support/signIn';

test('a signed-in user reopens the app offline without signing in', async ({ page, context }) => {
    await signInWithEmail(page, generateEmail());
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.reload();

    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test('a second tab waits with a message until the first closes', async ({ page, context }) => {
    await openNewAccount(page, 'empty');
    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(secondPage.getByText('Margent is open in another tab')).toBeVisible();

    await page.close();

    await expect(secondPage.getByRole('tab', { name: 'Library' })).toBeVisible();
});
