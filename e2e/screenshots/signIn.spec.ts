import { expect, test } from '@playwright/test';

import { generateEmail } from '../support/accounts';
import { openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { requestSignInCode } from '../support/signIn';

test('sign in', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Keep what you read')).toBeVisible();
    await captureScreen(page, 'sign-in');

    await page.getByLabel('Email address').fill('ada@');
    await pressButton(page, 'Email me a code');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'sign-in-invalid-email');

    const code = await requestSignInCode(page, generateEmail());
    await captureScreen(page, 'sign-in-code');

    await page.getByLabel('Six-digit code').fill(code === '481902' ? '481903' : '481902');
    await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
    await captureScreen(page, 'sign-in-wrong-code');
});

test('ended session', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    await account.api.DELETE('/auth/session');
    await page.reload();
    await expect(page.getByText('Please sign in again')).toBeVisible();
    await captureScreen(page, 'sign-in-again');
});

test('second tab', async ({ page, context }) => {
    await openNewAccount(page, 'empty');
    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(secondPage.getByText('Margent is open in another tab')).toBeVisible();
    await captureScreen(secondPage, 'second-tab');
});
