import { expect, test } from '@playwright/test';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { getItemRow } from '../support/library';
import { openMoreRow } from '../support/moreTab';
import { NEWSLETTER_SENTENCE, SENDER_ADDRESS, sendNewsletter } from '../support/newsletters';
import { highlightText, openInReader } from '../support/reader';
import { moveClockToTomorrow } from '../support/review';

test('a highlight in a newsletter that arrived over SMTP is reviewed the next day', async ({
    page,
}) => {
    const account = await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Newsletter inbox');
    await expect(page.getByText('No newsletters yet')).toBeVisible();

    await sendNewsletter(account, 'On walking');
    await openInReader(page, 'On walking');
    await highlightText(page, NEWSLETTER_SENTENCE);

    await moveClockToTomorrow(page);
    await page.goto('/');
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');
    await expect(page.getByText(NEWSLETTER_SENTENCE)).toBeVisible();
});

test('mail from a blocked sender is dropped until the sender is unblocked', async ({ page }) => {
    const account = await openNewAccount(page, 'empty');
    await openMoreRow(page, 'Newsletter inbox');
    await sendNewsletter(account, 'First issue');

    await pressButton(page, 'Options for First issue');
    await pressButton(page, /^Block sender/);
    await expect(page.getByText(`Blocked ${SENDER_ADDRESS}`)).toBeVisible();
    await sendNewsletter(account, 'Second issue');

    await pressButton(page, /^Blocked senders/);
    await pressButton(page, `Unblock ${SENDER_ADDRESS}`);
    await expect(page.getByText('No blocked senders')).toBeVisible();
    await sendNewsletter(account, 'Third issue');

    await pressButton(page, 'Back');
    await expect(getItemRow(page, 'Third issue')).toBeVisible();
    await expect(getItemRow(page, 'Second issue')).toBeHidden();
});
