import fc from 'fast-check';

import { countPendingChanges } from '@/services/database/pendingChangeRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createHighlight, createTestStore, setFields } from '@tests/records';

import { listHighlightLogs } from './repositories/reviewLogRepository';
import { createReviewSession } from './reviewSession';
import { GRADES } from './scheduling';
import {
    createCard,
    createCards,
    finishDailyReview,
    getCard,
    getStreak,
    gradeFirstCard,
    recordPractice,
} from './testing/cards';

let store: RecordStore;

async function takeSnapshot(id: string) {
    return {
        card: await getCard(store, id),
        logs: await listHighlightLogs(store.database, id),
        streak: await getStreak(store),
        state: await createReviewSession(store, { kind: 'daily' }).readState(),
    };
}

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 14, 8) });
    store = await createTestStore({ dailyCardCount: 5 });
});

describe('a grade', () => {
    it('stores the new schedule on the card', async () => {
        const id = await createCard(store, { intervalDays: 3, repetitions: 2 });

        await gradeFirstCard(store, 'good');

        expect(await getCard(store, id)).toMatchObject({
            intervalDays: 7.5,
            dueAt: new Date(2027, 0, 21, 20).toISOString(),
            lastReviewedAt: new Date().toISOString(),
        });
    });

    it('returns the next card', async () => {
        const [, secondId] = await createCards(store, 3);

        const { state } = await gradeFirstCard(store);

        expect(state).toMatchObject({ card: { id: secondId }, remainingCount: 2 });
    });

    it('makes a streak of 2 that ended yesterday 3', async () => {
        await recordPractice(store, await createCard(store), [-2, -1]);

        await gradeFirstCard(store);

        expect(await getStreak(store)).toEqual({ current: 3, longest: 3, lastDay: '2027-01-14' });
    });

    it('is stored once when it is submitted twice', async () => {
        const [id] = await createCards(store, 3);
        const session = createReviewSession(store, { kind: 'daily' });
        await session.readState();

        await Promise.all([session.gradeCard(id!, 'good'), session.gradeCard(id!, 'good')]);

        expect((await takeSnapshot(id!)).state.grades).toHaveLength(1);
    });

    it('stores nothing when one of its writes fails', async () => {
        const id = await createCard(store);
        const expected = [await takeSnapshot(id), await countPendingChanges(store.database)];
        await store.database.executeScript(`CREATE TRIGGER failCardUpdate
            BEFORE UPDATE ON reviewCards BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

        await expect(gradeFirstCard(store)).rejects.toThrow('disk is full');

        expect([await takeSnapshot(id), await countPendingChanges(store.database)]).toEqual(
            expected,
        );
    });
});

describe('a daily review', () => {
    it('ends at the quota', async () => {
        await createCards(store, 8);

        expect(await finishDailyReview(store)).toHaveLength(5);
    });

    it('resumes where an earlier session stopped', async () => {
        await createCards(store, 3);
        const { state } = await gradeFirstCard(store);

        expect(await createReviewSession(store, { kind: 'daily' }).readState()).toEqual(state);
    });
});

describe('undo', () => {
    it('restores the exact card, quota and streak after any sequence of grades', async () => {
        const property = fc.asyncProperty(fc.array(fc.constantFrom(...GRADES)), async (grades) => {
            jest.setSystemTime(new Date(2027, 0, 14, 8));
            store = await createTestStore();
            const id = await createHighlight(store);
            const steps = [];
            for (const grade of grades) {
                const gradedAt = new Date((await getCard(store, id)).dueAt);
                jest.setSystemTime(gradedAt);
                const snapshot = await takeSnapshot(id);
                steps.unshift({ gradedAt, snapshot, ...(await gradeFirstCard(store, grade)) });
            }

            for (const { gradedAt, snapshot, session } of steps) {
                jest.setSystemTime(gradedAt);
                await session.undoGrade();
                expect(await takeSnapshot(id)).toEqual(snapshot);
            }
        });
        await fc.assert(property);
    });

    it('steps back through a finished review that was reopened', async () => {
        const [firstId] = await createCards(store, 2);
        await finishDailyReview(store);
        const session = createReviewSession(store, { kind: 'daily' });
        await session.readState();

        await session.undoGrade();
        const state = await session.undoGrade();

        expect(state).toMatchObject({ card: { id: firstId }, remainingCount: 2, grades: [] });
    });

    it('does nothing before the first grade', async () => {
        await createCard(store);
        const session = createReviewSession(store, { kind: 'daily' });
        const state = await session.readState();

        expect(await session.undoGrade()).toEqual(state);
    });
});

describe('an extra review', () => {
    it('schedules cards beyond the quota', async () => {
        const highlightIds = (await createCards(store, 6)).slice(5);
        await finishDailyReview(store);

        await gradeFirstCard(store, 'easy', { kind: 'extra', highlightIds });

        expect((await getCard(store, highlightIds[0]!)).intervalDays).toBe(3.25);
    });

    it('skips a card that is removed from review', async () => {
        const highlightIds = await createCards(store, 2);
        await setFields(store, 'highlight', highlightIds[0]!, { inReview: false });

        const state = await createReviewSession(store, { kind: 'extra', highlightIds }).readState();

        expect(state).toMatchObject({ card: { id: highlightIds[1] }, remainingCount: 1 });
    });
});

describe('practice', () => {
    it('changes neither the schedule nor the quota', async () => {
        await createCards(store, 8);
        const id = await createHighlight(store);
        const { card, state } = await takeSnapshot(id);

        await gradeFirstCard(store, 'easy', { kind: 'practice', scope: {} });

        expect(await takeSnapshot(id)).toMatchObject({ card, state, logs: [{ isPractice: true }] });
    });

    it('counts for the streak', async () => {
        await createHighlight(store);

        await gradeFirstCard(store, 'good', { kind: 'practice', scope: {} });

        expect((await getStreak(store)).current).toBe(1);
    });
});
