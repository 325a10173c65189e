import { createHighlight, createItem, createTestStore, setFields } from '@tests/records';

import { getActivityCounts } from './activityCounts';
import { createPracticeLog } from './testing/grades';

// A Thursday.
const TODAY = new Date(2027, 0, 14);
const MONDAY_WEEKS = { weekStartsOn: 1 } as const;

it('counts the items read in this calendar week and month', async () => {
    const store = await createTestStore();
    for (const localTime of [
        '2026-12-31T23:59',
        '2027-01-01T00:00',
        '2027-01-10T23:59',
        '2027-01-11T00:00',
    ]) {
        const readAt = new Date(localTime).toISOString();
        await setFields(store, 'item', await createItem(store), { isRead: true, readAt });
    }

    const { week, month } = await getActivityCounts(store.database, TODAY, MONDAY_WEEKS);

    expect([week.readItemCount, month.readItemCount]).toEqual([1, 3]);
});

it('counts a highlight in the period of its original date', async () => {
    const store = await createTestStore();
    await createHighlight(store, { createdAt: TODAY.toISOString() });
    await createHighlight(store, { createdAt: '2019-05-01T00:00:00.000Z' });

    const counts = await getActivityCounts(store.database, TODAY, MONDAY_WEEKS);

    expect(counts).toMatchObject({ week: { highlightCount: 1 }, totalHighlightCount: 2 });
});

it('omits the highlights of a deleted item', async () => {
    const store = await createTestStore();
    const itemId = await createItem(store);
    await createHighlight(store, { itemId, createdAt: TODAY.toISOString() });
    await store.writeRecords((writer) => writer.deleteRecord('item', itemId));

    const counts = await getActivityCounts(store.database, TODAY, MONDAY_WEEKS);

    expect(counts).toMatchObject({ week: { highlightCount: 0 }, totalHighlightCount: 0 });
});

it('omits a grade that was undone', async () => {
    const store = await createTestStore();
    await createPracticeLog(store, 'again', TODAY);
    const logId = await createPracticeLog(store, 'good', TODAY);
    await store.writeRecords((writer) => writer.deleteRecord('reviewLog', logId));

    const { week } = await getActivityCounts(store.database, TODAY, MONDAY_WEEKS);

    expect(week).toMatchObject({ reviewCount: 1, recalledCount: 0 });
});
