import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { createHighlight, createItem } from '@tests/records';

import { createAccount } from './accounts';
import { openApp, openTab, pressButton } from './app';
import { createDevice } from './device';

export interface Quotation {
    text: string;
    title: string;
    author: string;
}

export function getGradeButton(page: Page, grade: 'Again' | 'Hard' | 'Good' | 'Easy') {
    return page.getByRole('button', { name: new RegExp(`^${grade},`) });
}

/** Waits until the transition to the current card has ended and grades are accepted again. */
export function waitForCard(page: Page) {
    return getGradeButton(page, 'Good').click({ trial: true });
}

export async function gradeCards(page: Page, cardCount: number) {
    for (let index = 0; index < cardCount; index++) await getGradeButton(page, 'Good').click();
}

/** Drags the current card by `distance` and keeps the pointer down. */
export async function dragCard(page: Page, distance: number) {
    await waitForCard(page);
    await page.mouse.move(195, 200);
    await page.mouse.down();
    await page.mouse.move(195 + distance, 200, { steps: 12 });
}

export function moveClockToTomorrow(page: Page) {
    return page.clock.setSystemTime(addDays(new Date(), 1));
}

/** Opens the daily review of a new account on the day after it saved `quotations`. */
export async function startReview(page: Page, quotations: Quotation[]) {
    const account = await createAccount();
    const device = await createDevice(account);
    await device.updateRecord('user', account.user.id, { hasSeenGradeGuide: true });
    for (const { text, ...source } of quotations) {
        const itemId = await createItem(device.store, source);
        await createHighlight(device.store, { itemId, text });
        await device.syncStore();
    }
    await moveClockToTomorrow(page);
    await openApp(page, account);
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');
    await expect(page.getByText(`1 of ${quotations.length}`, { exact: true })).toBeVisible();
    return account;
}
