import { type Browser, expect, type Page } from '@playwright/test';

import { type Account, type AccountPreset, createAccount } from './accounts';
import { installStatementInterceptor } from './databaseFaults';

/** Opens the app with a cached session, as on a device where `account` has just signed in. */
export async function openApp(page: Page, account: Account) {
    await installStatementInterceptor(page);
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), {
        times: 1,
    });
    await page.goto('/blank');
    await page.evaluate(
        ({ sessionToken, user }) => {
            localStorage.setItem('sessionToken', sessionToken);
            localStorage.setItem('sessionUser', JSON.stringify(user));
        },
        { sessionToken: account.sessionToken, user: account.user },
    );
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
}

export async function openNewAccount(page: Page, preset: AccountPreset) {
    const account = await createAccount(preset);
    await openApp(page, account);
    return account;
}

/** Opens `account` in a browser context with its own storage and session. */
export async function openSecondDevice(browser: Browser, account: Account) {
    const page = await browser.newPage();
    await openApp(page, await createAccount('empty', account.user.email));
    return page;
}

export function openTab(page: Page, name: 'Library' | 'Review' | 'Feed' | 'Search' | 'More') {
    return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click();
}
