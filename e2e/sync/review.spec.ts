import { expect } from '@playwright/test';

import { listDailyQueue } from '@/features/review/repositories/queueRepository';
import { listHighlightLogs } from '@/features/review/repositories/reviewLogRepository';
import {
    finishDailyReview,
    getCard,
    getStreak,
    gradeFirstCard,
} from '@/features/review/testing/cards';
import { createHighlight } from '@tests/records';

import { DAY_MS, test } from './fixtures';
import { type Device, syncDevices } from '../support/device';

function moveClocks(dayCount: number, ...devices: Device[]) {
    for (const device of devices) device.clock.offsetMs = dayCount * DAY_MS;
}

/** Separates two grades by more than the request latency, which the server adds to their times. */
function waitBetweenGrades() {
    return new Promise((resolve) => setTimeout(resolve, 1000));
}

test('three days of offline reviews keep their schedule and streak', async ({
    phone,
    tablet,
    highlightId,
}) => {
    for (const dayCount of [1, 2, 3]) {
        moveClocks(dayCount, phone, tablet);
        await gradeFirstCard(phone.store, dayCount === 1 ? 'again' : 'good');
    }
    const { dueAt } = await getCard(phone.store, highlightId);

    await syncDevices(phone, tablet);

    expect(await getCard(tablet.store, highlightId)).toMatchObject({ intervalDays: 3, dueAt });
    expect(await getStreak(tablet.store)).toMatchObject({ current: 3, longest: 3 });
});

for (const firstGrade of ['earlier', 'later']) {
    test(`a card graded on two devices takes the later grade when the ${firstGrade} syncs first`, async ({
        phone,
        tablet,
        highlightId,
    }) => {
        moveClocks(1, phone, tablet);
        await gradeFirstCard(phone.store, 'again');
        await waitBetweenGrades();
        await gradeFirstCard(tablet.store, 'easy');

        await (firstGrade === 'earlier' ? syncDevices(phone, tablet) : syncDevices(tablet, phone));

        const card = await getCard(phone.store, highlightId);
        expect(card).toMatchObject({ ease: 2.65, intervalDays: 3.25, repetitions: 1 });
        expect(await getCard(tablet.store, highlightId)).toEqual(card);
        expect(await listHighlightLogs(phone.store.database, highlightId)).toHaveLength(2);
    });
}

test("an undo after another device's grade leaves that grade", async ({
    phone,
    tablet,
    highlightId,
}) => {
    moveClocks(1, phone, tablet);
    const { session } = await gradeFirstCard(phone.store, 'easy');
    await gradeFirstCard(tablet.store, 'hard');
    await syncDevices(phone, tablet);

    await session.undoGrade();
    await syncDevices(phone, tablet);

    for (const { store } of [phone, tablet]) {
        expect(await getCard(store, highlightId)).toMatchObject({ ease: 2.35, intervalDays: 1.2 });
    }
});

test('an undo after a sync restores the card, queue and streak everywhere', async ({
    phone,
    tablet,
    highlightId,
}) => {
    moveClocks(1, phone, tablet);
    const { updatedAt, ...newCard } = await getCard(tablet.store, highlightId);
    const { session } = await gradeFirstCard(phone.store, 'easy');
    await syncDevices(phone, tablet);

    await session.undoGrade();
    await syncDevices(phone, tablet);

    for (const { store } of [phone, tablet]) {
        expect(await getCard(store, highlightId)).toMatchObject(newCard);
        expect(await listDailyQueue(store.database, store.getCurrentTime())).toEqual([highlightId]);
        expect((await getStreak(store)).current).toBe(0);
    }
});

test('a late sync closes a gap in the streak', async ({ phone, tablet, highlightId }) => {
    for (const [index, device] of [phone, tablet, phone].entries()) {
        moveClocks(index + 1, phone, tablet);
        await gradeFirstCard(device.store, 'good', { kind: 'extra', highlightIds: [highlightId] });
    }
    expect((await getStreak(phone.store)).current).toBe(1);

    await syncDevices(tablet, phone);

    expect((await getStreak(phone.store)).current).toBe(3);
});

test('the daily quota is shared between devices', async ({ phone, tablet }) => {
    for (let index = 0; index < 12; index++) await createHighlight(phone.store);
    await syncDevices(phone, tablet);
    moveClocks(1, phone, tablet);
    await gradeFirstCard(phone.store);

    await syncDevices(phone, tablet);

    expect(await finishDailyReview(tablet.store)).toHaveLength(9);
});
