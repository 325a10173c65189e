import { expect, test } from '@playwright/test';

import { createHighlight } from '@tests/records';

import { createAccount } from '../support/accounts';
import { openApp, openNewAccount, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { failStatements, stallStatements } from '../support/databaseFaults';
import { createDevice } from '../support/device';
import {
    dragCard,
    getGradeButton,
    gradeCards,
    moveClockToTomorrow,
    startReview,
    waitForCard,
} from '../support/review';

const OVERVIEW_SQL = 'SELECT dueAt FROM reviewCards';
const CARD_SQL = 'ease, intervalDays, repetitions';
const WALDEN_PASSAGE =
    'I went to the woods because I wished to live deliberately, to front only the essential facts of life, and see if I could not learn what it had to teach. ';
const QUOTATIONS = {
    long: {
        title: 'Walden; or, Life in the Woods, and On the Duty of Civil Disobedience',
        author: 'Henry David Thoreau',
        text: WALDEN_PASSAGE.repeat(60).slice(0, 8000),
    },
    arabic: {
        title: 'ديوان المتنبي',
        author: 'أبو الطيب المتنبي',
        text: 'أعز مكان في الدنى سرج سابح، وخير جليس في الزمان كتاب.',
    },
    japanese: {
        title: '草枕',
        author: '夏目漱石',
        text: '智に働けば角が立つ。情に棹させば流される。意地を通せば窮屈だ。とかくに人の世は住みにくい。',
    },
};

test('daily review', async ({ page, context }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'Review');
    await expect(page.getByText('Ready for you')).toBeVisible();
    await captureScreen(page, 'review-home');
    await pressButton(page, /Open calendar/);
    await captureScreen(page, 'review-calendar');
    await pressButton(page, 'Close');

    await pressButton(page, 'Start review');
    for (const grade of ['Easy', 'Hard', 'Again', 'Easy'] as const) {
        await getGradeButton(page, grade).click();
    }
    await waitForCard(page);
    await captureScreen(page, 'review-card');
    await dragCard(page, 140);
    await captureScreen(page, 'review-swipe');
    await page.mouse.up();

    await context.setOffline(true);
    await pressButton(page, 'Close');
    await expect(page.getByText('5 of 10 done')).toBeVisible();
    await captureScreen(page, 'review-home-offline');
    await pressButton(page, 'Continue review');
    await gradeCards(page, 5);
    await expect(page.getByText('Review complete')).toBeVisible();
    await captureScreen(page, 'review-summary');
    await pressButton(page, 'Done');
    await expect(page.getByText('Done for today')).toBeVisible();
    await captureScreen(page, 'review-done-for-today');
});

test('card actions', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');
    await page.getByRole('radio', { name: 'Recall' }).click();
    await captureScreen(page, 'review-recall');
    await pressButton(page, 'Reveal phrase');

    await pressButton(page, 'Edit');
    await captureScreen(page, 'review-edit-menu');
    await pressButton(page, 'Choose hidden words');
    await captureScreen(page, 'review-hidden-words');
    await pressButton(page, 'Done');

    await pressButton(page, 'Edit');
    await pressButton(page, /note$/);
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.getByRole('textbox').fill('Coming back to it is the whole exercise.');
    await captureScreen(page, 'review-edit-note');
    await pressButton(page, 'Save');
    await captureScreen(page, 'review-recall-revealed');

    await pressButton(page, 'Edit');
    await pressButton(page, 'Edit tags');
    await captureScreen(page, 'review-edit-tags');
    await pressButton(page, 'Done');
    await pressButton(page, 'Share');
    await captureScreen(page, 'review-share');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await pressButton(page, 'More');
    await captureScreen(page, 'review-more-menu');
    await pressButton(page, 'How grading works');
    await captureScreen(page, 'review-grade-guide');
    await pressButton(page, 'Got it');
    await pressButton(page, 'More');
    await pressButton(page, 'Remove from review');
    await captureScreen(page, 'review-removed');
});

for (const [name, quotation] of Object.entries(QUOTATIONS)) {
    test(`${name} highlight`, async ({ page }) => {
        await startReview(page, [quotation]);
        await captureScreen(page, `review-card-${name}`);
        await page.getByRole('radio', { name: 'Recall' }).click();
        await captureScreen(page, `review-recall-${name}`);
    });
}

test('small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openNewAccount(page, 'library');
    await openTab(page, 'Review');
    await expect(page.getByText('Ready for you')).toBeVisible();
    await captureScreen(page, 'review-small-home');
    await pressButton(page, 'Start review');
    await captureScreen(page, 'review-small-card');
    await gradeCards(page, 10);
    await expect(page.getByText('Review complete')).toBeVisible();
    await captureScreen(page, 'review-small-summary');
});

test('first days', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openTab(page, 'Review');
    await expect(page.getByText('Nothing to review yet')).toBeVisible();
    await captureScreen(page, 'review-empty');

    const device = await createDevice(account);
    await createHighlight(device.store);
    await device.syncStore();
    await expect(page.getByText('All caught up')).toBeVisible();
    await captureScreen(page, 'review-caught-up');

    await pressButton(page, 'Practice');
    await captureScreen(page, 'practice-card');
    await gradeCards(page, 1);
    await expect(page.getByText('Practice complete')).toBeVisible();
    await captureScreen(page, 'practice-summary');

    await moveClockToTomorrow(page);
    await page.reload();
    await openTab(page, 'Review');
    await pressButton(page, /^Practice/);
    await expect(page.getByText('Nothing to practice')).toBeVisible();
    await captureScreen(page, 'practice-empty');
});

test('deferred highlights', async ({ page }) => {
    const account = await createAccount();
    const device = await createDevice(account);
    await device.updateRecord('user', account.user.id, { dailyCardCount: 5 });
    for (let index = 0; index < 20; index++) {
        const highlightId = await createHighlight(device.store, { text: `Highlight ${index}` });
        await device.updateRecord('reviewCard', highlightId, { isDeferred: true });
    }
    await device.syncStore();
    await moveClockToTomorrow(page);
    await openApp(page, account);
    await page.getByRole('tab', { name: 'Review, 5 cards due' }).click();
    await pressButton(page, 'Start review');
    await pressButton(page, 'Got it');
    await gradeCards(page, 5);
    await expect(page.getByRole('button', { name: '10 new highlights' })).toBeVisible();
    await captureScreen(page, 'review-summary-deferred');
    await pressButton(page, 'Done');
    await captureScreen(page, 'review-home-deferred');
});

test('grade history', async ({ page }) => {
    await openNewAccount(page, 'library');
    await openTab(page, 'Review');
    for (const name of ['Start review', 'More', 'Open source']) await pressButton(page, name);
    await page.getByText('Due today').first().click();
    await pressButton(page, /^Grade history/);
    await captureScreen(page, 'review-grade-history');
});

for (const [state, interceptStatements] of [
    ['loading', stallStatements],
    ['error', failStatements],
] as const) {
    test(`home ${state}`, async ({ page }) => {
        await openNewAccount(page, 'library');
        await expect(page.getByRole('tab', { name: /cards due/ })).toBeVisible();
        await interceptStatements(page, OVERVIEW_SQL);
        await openTab(page, 'Review');
        await captureScreen(page, `review-home-${state}`);
    });

    test(`card ${state}`, async ({ page }) => {
        await openNewAccount(page, 'library');
        await openTab(page, 'Review');
        await interceptStatements(page, CARD_SQL);
        await pressButton(page, 'Start review');
        await captureScreen(page, `review-card-${state}`);
    });
}
