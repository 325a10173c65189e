import { expect, test } from '@playwright/test';

import { generateEmail } from '../support/accounts';
import { openSecondDevice, openTab, pressButton } from '../support/app';
import { importClippings } from '../support/imports';
import {
    dragCard,
    gradeCards,
    moveClockToTomorrow,
    startReview,
    waitForCard,
} from '../support/review';
import { signInWithEmail } from '../support/signIn';

const QUOTATIONS = ['Simplify, simplify.', 'Things do not change; we change.'].map((text) => ({
    text,
    title: 'Walden',
    author: 'Henry David Thoreau',
}));

test('a new user imports, practices, reviews a day later and sees it on a second device', async ({
    page,
    browser,
}) => {
    const email = generateEmail();
    await signInWithEmail(page, email);
    await openTab(page, 'Review');
    await pressButton(page, 'Import highlights');
    await importClippings(page);

    await pressButton(page, 'Practice now');
    await gradeCards(page, 10);
    await expect(page.getByLabel('1 day streak')).toBeVisible();

    await moveClockToTomorrow(page);
    await page.reload();
    await page.getByRole('tab', { name: 'Review, 10 cards due' }).click();
    await pressButton(page, 'Start review');
    await pressButton(page, 'Got it');
    await gradeCards(page, 10);
    await expect(page.getByLabel('2 day streak')).toBeVisible();
    await pressButton(page, 'Done');
    await pressButton(page, 'Review more');
    await page.getByRole('radio', { name: 'Recall' }).click();
    const nextCardText = await page.getByLabel('hidden phrase').getAttribute('aria-label');

    const secondPage = await browser.newPage();
    await moveClockToTomorrow(secondPage);
    await signInWithEmail(secondPage, email);
    await openTab(secondPage, 'Review');
    await expect(secondPage.getByText('Done for today')).toBeVisible();
    await expect(secondPage.getByText('2-day streak')).toBeVisible();
    await pressButton(secondPage, 'Review more');
    await expect(secondPage.getByText('1 of 2')).toBeVisible();
    await expect(secondPage.getByLabel(nextCardText!)).toBeVisible();
});

test('dragging a card grades it', async ({ page }) => {
    await startReview(page, QUOTATIONS);

    for (const distance of [-160, 160]) {
        await dragCard(page, distance);
        await page.mouse.up();
    }

    await expect(page.getByLabel('Again: 1')).toBeVisible();
    await expect(page.getByLabel('Good: 1')).toBeVisible();
});

test('number keys grade cards', async ({ page }) => {
    await startReview(page, QUOTATIONS);

    for (const key of ['2', '4']) {
        await waitForCard(page);
        await page.keyboard.press(key);
    }

    await expect(page.getByLabel('Hard: 1')).toBeVisible();
    await expect(page.getByLabel('Easy: 1')).toBeVisible();
});

test('a review resumes after a restart and can still be undone', async ({ page }) => {
    await startReview(page, QUOTATIONS);
    await gradeCards(page, 1);
    await expect(page.getByText('2 of 2')).toBeVisible();

    await page.reload();
    await openTab(page, 'Review');
    await pressButton(page, 'Continue review');
    await pressButton(page, 'Undo last grade');

    await expect(page.getByText('Simplify, simplify.')).toBeVisible();
});

test('opening the source returns to the same card', async ({ page }) => {
    await startReview(page, QUOTATIONS);
    await gradeCards(page, 1);
    await waitForCard(page);

    await pressButton(page, 'More');
    await pressButton(page, 'Open source');
    await expect(page.getByText('Due today')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(page.getByText('2 of 2')).toBeVisible();
});

test('hidden words that are chosen on one device apply on another', async ({ page, browser }) => {
    const account = await startReview(page, QUOTATIONS.slice(1));
    await page.getByRole('radio', { name: 'Recall' }).click();
    for (const name of ['Edit', 'Choose hidden words', 'we', 'Done']) await pressButton(page, name);

    const secondPage = await openSecondDevice(browser, account);
    await openTab(secondPage, 'Review');
    await pressButton(secondPage, 'Practice');

    await expect(
        secondPage.getByLabel('Things do not change; hidden phrase change.'),
    ).toBeVisible();
});
