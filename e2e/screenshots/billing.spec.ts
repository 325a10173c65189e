import { expect, type Page, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { openSettingsRow, stubApiResponse } from '../support/accountSettings';
import { openNewAccount, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';

function setBillingOutcome(page: Page, outcome: string) {
    return page.evaluate((value) => localStorage.setItem('fakeBillingOutcome', value), outcome);
}

test('paywall', async ({ page, context }) => {
    await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'Subscription');
    await expect(page.getByText('Save 33%')).toBeVisible();
    await captureScreen(page, 'paywall');

    for (const outcome of ['cancelled', 'failed', 'pending']) {
        await setBillingOutcome(page, outcome);
        await pressButton(page, 'Subscribe');
        await captureScreen(page, `paywall-${outcome}`);
    }
    await pressButton(page, 'Restore');
    await captureScreen(page, 'paywall-nothing-to-restore');

    await context.setOffline(true);
    await captureScreen(page, 'paywall-offline');
    await context.setOffline(false);

    await setBillingOutcome(page, 'purchased');
    await pressButton(page, 'Subscribe');
    await pressButton(page, /^Subscription Until/);
    await expect(page.getByText('You’re subscribed.')).not.toBeInViewport();
    await captureScreen(page, 'paywall-subscribed');
});

test('ending trial', async ({ page }) => {
    await page.clock.setSystemTime(addDays(new Date(), 11));
    await openNewAccount(page, 'library');
    await expect(page.getByText('Continue reading')).toBeVisible();
    await captureScreen(page, 'library-trial-ending');

    await setBillingOutcome(page, 'failed');
    await pressButton(page, 'See plans');
    await expect(page.getByText('Couldn’t load the plans')).toBeVisible();
    await captureScreen(page, 'paywall-plans-error');

    await setBillingOutcome(page, 'loading');
    await pressButton(page, 'Retry');
    await captureScreen(page, 'paywall-loading');
});

test('lapsed access', async ({ page }) => {
    await stubApiResponse(page, '/newsletter-inbox', { heldCount: 3, blockedSenders: [] });
    await openNewAccount(page, 'lapsed');
    await expect(page.getByText('Continue reading')).toBeVisible();
    await captureScreen(page, 'library-lapsed');

    await pressButton(page, 'Got it');
    await captureScreen(page, 'library-held-newsletters');

    await openTab(page, 'More');
    await captureScreen(page, 'more-lapsed');

    await setBillingOutcome(page, 'unavailable');
    await pressButton(page, 'See plans');
    await expect(page.getByRole('button', { name: 'Email us' })).toBeVisible();
    await captureScreen(page, 'paywall-store-unavailable');
});

test('paywall on a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 693 });
    await openNewAccount(page, 'empty');
    await openSettingsRow(page, 'Subscription');
    await captureScreen(page, 'paywall-small');
});
