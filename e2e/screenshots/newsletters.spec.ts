import { expect, type Page, test } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import { openMoreRow } from '../support/moreTab';
import { sendNewsletter } from '../support/newsletters';

const LIST_STATEMENT = "type = 'newsletter'";

async function captureState(page: Page, visibleText: string, name: string) {
    await expect(page.getByText(visibleText).last()).toBeVisible();
    await page.mouse.move(0, 0);
    await captureScreen(page, name);
}

async function openBlockedSenders(page: Page) {
    await openMoreRow(page, 'Newsletter inbox');
    await pressButton(page, /^Blocked senders/);
}

test('newsletter inbox and blocked senders', async ({ page }) => {
    const account = await openNewAccount(page, 'library');
    await account.api.POST('/blocked-senders', { body: { address: 'offers@dailydeals.example' } });
    await openMoreRow(page, 'Newsletter inbox');
    await captureState(page, 'Received', 'newsletters');

    await pressButton(page, 'Options for What Darwin wrote down');
    await captureState(page, 'Block sender', 'newsletters-menu');
    await pressButton(page, /^Block sender/);
    await pressButton(page, /^Blocked senders/);
    await captureState(page, '@dailydeals.example', 'blocked-senders');
});

test('newsletter inbox with nothing received or blocked', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Newsletter inbox');
    await captureState(page, 'No newsletters yet', 'newsletters-empty');
    await pressButton(page, 'Blocked senders');
    await captureState(page, 'No blocked senders', 'blocked-senders-empty');
});

test('newsletter inbox of a lapsed user', async ({ page }) => {
    const account = await createAccount('lapsed');
    await sendNewsletter(account, 'First issue');
    await sendNewsletter(account, 'Second issue');
    await openApp(page, account);
    await openMoreRow(page, 'Newsletter inbox');
    await expect(page.getByText('Received')).toBeVisible();
    await captureState(page, '2 newsletters are waiting', 'newsletters-held');
    await page.setViewportSize({ width: 320, height: 640 });
    await captureScreen(page, 'newsletters-held-narrow');
});

test('newsletter inbox while loading', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await stallStatements(page, LIST_STATEMENT);
    await openMoreRow(page, 'Newsletter inbox');
    await captureState(page, 'Copy address', 'newsletters-loading');
});

test('newsletter inbox after a database error', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await failStatements(page, LIST_STATEMENT);
    await openMoreRow(page, 'Newsletter inbox');
    await captureState(page, 'Something went wrong', 'newsletters-error');
});

test('blocked senders while loading', async ({ page }) => {
    await page.route('**/newsletter-inbox', () => undefined);
    await openNewAccount(page, 'empty');
    await openBlockedSenders(page);
    await captureScreen(page, 'blocked-senders-loading');
});

test('blocked senders without the server', async ({ page, context }) => {
    await page.route('**/newsletter-inbox', (route) => route.abort());
    await openNewAccount(page, 'empty');
    await openBlockedSenders(page);
    await captureState(page, 'Couldn’t load the list', 'blocked-senders-error');
    await context.setOffline(true);
    await captureState(page, 'Connect to see', 'blocked-senders-offline');
});
