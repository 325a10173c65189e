import { expect, test } from '@playwright/test';

import { createApiClient } from '@/services/api/client';

import { createAccount } from '../support/accounts';
import {
    openSettingsRow,
    pressSheetButton,
    stubApiResponse,
    stubGoogleSignIn,
    submitNewToken,
} from '../support/accountSettings';
import { openNewAccount, openSecondDevice, pressButton } from '../support/app';
import { API_URL } from '../support/environment';
import { getItemRow, saveLink } from '../support/library';
import { signInWithEmail } from '../support/signIn';

test('a token from Settings works until it is revoked', async ({ page }) => {
    const { user } = await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'API tokens');
    const api = createApiClient({ apiUrl: API_URL, token: await submitNewToken(page, 'Script') });
    expect((await api.GET('/profile')).data?.email).toBe(user.email);

    await pressButton(page, 'Done');
    await pressButton(page, 'Revoke Script');
    await pressButton(page, 'Revoke token');

    await expect(page.getByText('No tokens yet')).toBeVisible();
    await expect(api.GET('/profile')).rejects.toMatchObject({ status: 401 });
});

test('a write through the public API appears live in the app', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    const { data: token } = await account.api.POST('/tokens', { body: { name: 'Script' } });
    await expect(page.getByText('Nothing saved yet')).toBeVisible();

    const api = createApiClient({ apiUrl: API_URL, token: token!.secret });
    await api.POST('/items', { body: { title: 'Leaves of Grass' } });

    await expect(getItemRow(page, 'Leaves of Grass')).toBeVisible();
});

test('a change survives an offline sign-out and syncs after the next sign-in', async ({
    page,
    context,
}) => {
    const { user } = await openNewAccount(page, 'library');
    const otherSession = await createAccount('library', user.email);
    const url = `${API_URL}/health`;
    await expect(page.getByText('Continue reading')).toBeVisible();
    await context.setOffline(true);
    await saveLink(page, url);
    await openSettingsRow(page, 'Sign out');
    await pressSheetButton(page, 'Sign out anyway');
    await expect(page.getByText('Keep what you read')).toBeVisible();

    await context.setOffline(false);
    await signInWithEmail(page, user.email);

    await expect
        .poll(async () => (await otherSession.api.GET('/items')).data?.results)
        .toContainEqual(expect.objectContaining({ sourceUrl: url }));
});

test('deleting the account signs out every device', async ({ page, browser }) => {
    const secondPage = await openSecondDevice(browser, await openNewAccount(page, 'empty'));
    await openSettingsRow(page, 'Delete account');

    await pressSheetButton(page, 'Delete my account');

    await expect(page.getByLabel('Email address')).toHaveValue('');
    await expect(secondPage.getByLabel('Email address')).toHaveValue('');
});

test('Google sign-in posts the token that its popup receives', async ({ page }) => {
    const { sessionToken, user } = await createAccount();
    await stubGoogleSignIn(page, 'identity-token');
    await stubApiResponse(page, '/auth/google', { sessionToken, user });
    await page.goto('/');
    const request = page.waitForRequest('**/auth/google', { timeout: 90_000 });

    await pressButton(page, 'Continue with Google');

    expect((await request).postDataJSON().identityToken).toBe('identity-token');
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('the API reference renders with no other host', async ({ page }) => {
    await page.goto(`${API_URL}/docs/swagger`);

    await expect(page.getByText('Save a URL or a book')).toBeVisible();
});
