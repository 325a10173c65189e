import { addDays } from 'date-fns/addDays';

import type { Grade, Highlight, ReviewCard } from '@/services/api/types';
import { findRecord } from '@/services/database/rows';
import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, setFields } from '@tests/records';

import { writeGrade } from '../grading';
import { listReviewDates } from '../repositories/reviewLogRepository';
import { createReviewSession } from '../reviewSession';
import type { SessionRequest } from '../sessionPlan';
import { deriveStreak } from '../streak';

export function getRelativeTime(dayCount: number) {
    return addDays(new Date(), dayCount).toISOString();
}

/** Creates a highlight whose card was due yesterday, unless `cardFields` says otherwise. */
export async function createCard(
    store: RecordStore,
    cardFields: Partial<ReviewCard> = {},
    highlightFields: Partial<Highlight> = {},
) {
    const id = await createHighlight(store, highlightFields);
    const { dueAt = getRelativeTime(-1) } = cardFields;
    await setFields(store, 'reviewCard', id, { ...cardFields, dueAt, firstDueAt: dueAt });
    return id;
}

/** Creates cards with the texts "Highlight 1", "Highlight 2" and so on, in queue order. */
export async function createCards(
    store: RecordStore,
    cardCount: number,
    cardFields: Partial<ReviewCard> = {},
) {
    const dueAt = getRelativeTime(-1);
    const ids: string[] = [];
    for (let queueOrder = 1; queueOrder <= cardCount; queueOrder++) {
        const text = `Highlight ${queueOrder}`;
        ids.push(await createCard(store, { dueAt, queueOrder, ...cardFields }, { text }));
    }
    return ids;
}

export async function getCard(store: RecordStore, id: string) {
    return (await findRecord(store.database, 'reviewCard', id))!;
}

export async function getStreak(store: RecordStore) {
    return deriveStreak(await listReviewDates(store.database), store.getCurrentTime());
}

/** Logs practice of `highlightId` on each of `dayOffsets`, counted from today. */
export async function recordPractice(
    store: RecordStore,
    highlightId: string,
    dayOffsets: number[],
) {
    const card = await getCard(store, highlightId);
    for (const dayOffset of dayOffsets) {
        const gradedAt = addDays(new Date(), dayOffset);
        await store.writeRecords((writer) =>
            writeGrade(writer, { card, grade: 'good', gradedAt, isPractice: true }),
        );
    }
}

/** Opens a session and grades its first card. */
export async function gradeFirstCard(
    store: RecordStore,
    grade: Grade = 'good',
    request: SessionRequest = { kind: 'daily' },
) {
    const session = createReviewSession(store, request);
    const { card } = await session.readState();
    return { session, state: await session.gradeCard(card!.id, grade) };
}

/** Grades all of today's queue and returns its cards in order. */
export async function finishDailyReview(store: RecordStore, chooseGrade = (): Grade => 'good') {
    const session = createReviewSession(store, { kind: 'daily' });
    const gradedCards = [];
    let { card } = await session.readState();
    while (card) {
        gradedCards.push(card);
        ({ card } = await session.gradeCard(card.id, chooseGrade()));
    }
    return gradedCards;
}
