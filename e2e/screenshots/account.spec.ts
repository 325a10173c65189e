import { expect, test } from '@playwright/test';

import { createApiClient } from '@/services/api/client';

import {
    openSettingsRow,
    pressSheetButton,
    stubApiResponse,
    stubGoogleSignIn,
    submitNewToken,
} from '../support/accountSettings';
import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';

test('API tokens', async ({ page, context }) => {
    const { api } = await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'API tokens');
    await expect(page.getByText('No tokens yet')).toBeVisible();
    await captureScreen(page, 'tokens-empty');

    await pressButton(page, 'New token');
    await captureScreen(page, 'tokens-new');
    await pressSheetButton(page, 'Close');

    const { data: token } = await api.POST('/tokens', { body: { name: 'Chrome extension' } });
    await createApiClient({ apiUrl: API_URL, token: token!.secret }).GET('/profile');
    await submitNewToken(page, 'Reading assistant');
    await captureScreen(page, 'tokens-secret');
    await pressButton(page, 'Done');
    await captureScreen(page, 'tokens');

    await pressButton(page, 'Revoke Chrome extension');
    await captureScreen(page, 'tokens-revoke');
    await pressButton(page, 'Cancel');

    await context.setOffline(true);
    await captureScreen(page, 'tokens-offline');
});

test('API tokens that do not load', async ({ page }) => {
    let endLoading = () => {};
    const loading = new Promise<void>((resolve) => (endLoading = resolve));
    await page.route('**/tokens', (route) => loading.then(() => route.abort()));
    await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'API tokens');
    await captureScreen(page, 'tokens-loading');

    endLoading();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'tokens-error');
});

test('sign out and delete account', async ({ page, context }) => {
    await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'Sign out');
    await captureScreen(page, 'sign-out');
    await pressButton(page, 'Cancel');

    await context.setOffline(true);
    await pressButton(page, 'Increase Cards per day');
    await pressButton(page, 'Sign out');
    await captureScreen(page, 'sign-out-unsynced');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Delete account');
    await captureScreen(page, 'delete-account');
    await pressSheetButton(page, 'Delete my account');
    await captureScreen(page, 'delete-account-offline');
});

test('provider sign-in', async ({ page }) => {
    await stubGoogleSignIn(page, 'identity-token');
    await stubApiResponse(page, '/auth/google', { code: 'email_unverified', message: '' }, 403);
    await page.goto('/');
    await expect(page.getByText('or continue with')).toBeVisible();
    await captureScreen(page, 'sign-in-providers');

    await pressButton(page, 'Continue with Google');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'sign-in-provider-error');
});
