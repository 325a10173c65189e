import { expect, test } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { receiveReminderEmail } from '../support/reminders';

test('reminder email', async ({ page }) => {
    const email = await receiveReminderEmail(await createAccount('library'));
    await page.setContent(email.html);
    await captureScreen(page, 'reminder-email');

    await page.getByRole('link', { name: 'unsubscribe' }).click();
    await captureScreen(page, 'reminder-unsubscribe');

    await pressButton(page, 'Unsubscribe');
    await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
    await captureScreen(page, 'reminder-unsubscribed');

    await page.goto(page.url().slice(0, -4));
    await captureScreen(page, 'reminder-invalid-link');
});
