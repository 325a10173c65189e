import { expect, test } from '@playwright/test';

import type { Schemas } from '@/services/api/types';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openMoreRow } from '../support/moreTab';

test('more', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'More');
    await expect(page.getByText('Synced')).toBeVisible();
    await captureScreen(page, 'more');

    await pressButton(page, /^Theme/);
    await captureScreen(page, 'more-theme');

    await context.setOffline(true);
    await page.getByRole('radio', { name: /^System/ }).click();
    await expect(page.getByText('Offline · 1 waiting')).toBeVisible();
    await captureScreen(page, 'more-offline');
});

test('rejected changes', async ({ page }) => {
    await openNewAccount(page, 'library');
    // The server rejects a change to a record that it does not have.
    await page.route('**/sync', (route) => {
        const body = route.request().postDataJSON() as Schemas['SyncRequest'];
        const changes = body.changes?.map((change) => ({ ...change, entityId: change.id }));
        return route.continue({ postData: { ...body, changes } });
    });
    await openTab(page, 'Feed');
    await page.getByRole('button', { name: 'Unfavorite' }).first().click();
    await page.getByRole('button', { name: 'Favorite', exact: true }).nth(1).click();
    await openTab(page, 'More');
    await expect(page.getByText('2 changes weren’t saved')).toBeVisible();
    await captureScreen(page, 'more-rejected');

    await pressButton(page, 'Discard');
    await captureScreen(page, 'more-rejected-discard');
});

test('settings', async ({ page }) => {
    await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Settings');
    await captureScreen(page, 'settings');

    await pressButton(page, /^Reminder time/);
    await captureScreen(page, 'settings-reminder-time');
    await pressButton(page, 'Close');

    await pressButton(page, /^Articles to keep offline/);
    await captureScreen(page, 'settings-offline-count');
    await pressButton(page, 'Close');

    await page.getByRole('radio', { name: 'Push' }).click();
    await captureScreen(page, 'settings-push-notice');

    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await captureScreen(page, 'settings-reminder-off');
});
