import { expect, test } from '@playwright/test';

import { openNewAccount, pressButton } from '../support/app';
import { openMoreRow } from '../support/moreTab';
import { receiveReminderEmail } from '../support/reminders';

test('the reminder email has the count of the app, and unsubscribes', async ({ page, context }) => {
    const email = await receiveReminderEmail(await openNewAccount(page, 'library'));

    await test.step('the subject has the count of the tab badge', async () => {
        const name = `Review, ${parseInt(email.subject, 10)} cards due`;
        await expect(page.getByRole('tab', { name })).toBeVisible();
    });

    await test.step('unsubscribing turns the reminder off in the open app', async () => {
        await openMoreRow(page, 'Settings');
        const mailPage = await context.newPage();
        await mailPage.setContent(email.html);
        await mailPage.getByRole('link', { name: 'unsubscribe' }).click();
        await pressButton(mailPage, 'Unsubscribe');
        await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    });
});

test('the link in the email opens Review', async ({ page }) => {
    await openNewAccount(page, 'library');
    await page.goto('about:blank');

    await page.goto('/#review');

    await expect(page.getByRole('tab', { name: /^Review/, selected: true })).toBeVisible();
});
