import { createItem, createTestStore } from '@tests/records';

import { getReadingSummaries } from './readingSummary';

// A Thursday.
const TODAY = new Date(2027, 2, 18);

async function summarizeSessions(secondsByLocalTime: Record<string, number>) {
    const store = await createTestStore();
    const itemId = await createItem(store);
    for (const [localTime, seconds] of Object.entries(secondsByLocalTime)) {
        const fields = { itemId, seconds, startedAt: new Date(localTime).toISOString() };
        await store.writeRecords((writer) => writer.createRecord('readingSession', fields));
    }
    return getReadingSummaries(store.database, TODAY, { weekStartsOn: 0 });
}

it('assigns each session to the local day on which it started', async () => {
    const { week } = await summarizeSessions({
        '2027-03-13T23:59': 60,
        '2027-03-14T00:00': 120,
        '2027-03-16T23:30': 180,
        '2027-03-18T23:59': 240,
    });

    expect(week.bars.map((bar) => bar.minutes)).toEqual([2, 0, 3, 0, 4, 0, 0]);
});

it('sums the seconds of a day before rounding them to minutes', async () => {
    const { week } = await summarizeSessions({
        '2027-03-18T08:00': 20,
        '2027-03-18T09:00': 20,
        '2027-03-18T10:00': 20,
    });

    expect(week).toMatchObject({ totalMinutes: 1, readDayCount: 1 });
});

it('compares a week with the same days of the week before', async () => {
    const { week } = await summarizeSessions({
        '2027-03-11T12:00': 600,
        '2027-03-12T12:00': 6000,
        '2027-03-15T12:00': 1800,
    });

    expect(week).toMatchObject({ totalMinutes: 30, previousMinutes: 10 });
});

it('averages over the days that have begun', async () => {
    const { week } = await summarizeSessions({ '2027-03-15T12:00': 3000 });

    expect(week.averageMinutes).toBe(10);
});

it('has one bar for every seven days of the calendar month', async () => {
    const { month } = await summarizeSessions({
        '2027-02-28T12:00': 6000,
        '2027-03-01T12:00': 300,
        '2027-03-15T12:00': 600,
        '2027-03-18T12:00': 600,
    });

    expect(month.bars.map((bar) => bar.minutes)).toEqual([5, 0, 20, 0, 0]);
});
