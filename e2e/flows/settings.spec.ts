import { expect, test } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import { createDevice } from '../support/device';
import { openMoreRow } from '../support/moreTab';

test('settings that were changed offline reach another device', async ({ page, context }) => {
    const account = await openNewAccount(page, 'empty');
    const device = await createDevice(account);
    await openMoreRow(page, 'Settings');

    await context.setOffline(true);
    await pressButton(page, 'Increase Cards per day');
    await page.getByRole('radio', { name: 'Both' }).click();
    await pressButton(page, /^Reminder time/);
    await page.getByLabel('Time of day').fill('21:45');
    await pressButton(page, 'Save');
    await pressButton(page, /^Theme/);
    await page.getByRole('radio', { name: /^Dark/ }).click();
    await expect(page.getByRole('button', { name: /9:45\sPM/ })).toBeVisible();
    await context.setOffline(false);

    await expect
        .poll(() => device.syncStore().then(() => device.findRecord('user', account.user.id)))
        .toMatchObject({
            dailyCardCount: 11,
            reviewChannel: 'both',
            reviewTime: '21:45',
            theme: 'dark',
        });
});
