import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import type { Highlight } from '@/services/api/types';
import { createHighlight, createTestStore, setFields } from '@tests/records';

import { findQuoteId } from './quoteOfTheDay';

const TODAY = new Date(2027, 0, 14);
const IDS = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { numRuns: 10, seed: 1 });
const EARLIER = { createdAt: new Date(2027, 0, 13, 23, 59).toISOString() };
const NEW = { createdAt: TODAY.toISOString() };

/** Stores each of `highlights`, by default under the id at its index in IDS. */
async function createLibrary(highlights: Partial<Highlight>[]) {
    const store = await createTestStore();
    for (const [index, fields] of highlights.entries()) {
        const generatedId = await createHighlight(store, EARLIER);
        await setFields(store, 'highlight', generatedId, { id: IDS[index], ...fields });
    }
    return store.database;
}

async function listQuoteIds(highlights: Partial<Highlight>[], dayCount: number) {
    const database = await createLibrary(highlights);
    const dates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, index));
    return Promise.all(dates.map((date) => findQuoteId(database, date)));
}

it.each([
    ['a favorite before other highlights', [EARLIER, { isFavorite: true }, EARLIER]],
    ['an earlier highlight before one of today', [NEW, EARLIER, { ...NEW, isFavorite: true }]],
    ['a favorite of today when all are new', [NEW, { ...NEW, isFavorite: true }, NEW]],
    ['no deleted favorite', [{ isFavorite: true, deletedAt: NEW.createdAt }, NEW]],
])('selects %s', async (_description, highlights) => {
    expect(await listQuoteIds(highlights, 1)).toEqual([IDS[1]]);
});

it('selects the same quotes on devices that stored the highlights in different orders', async () => {
    const highlights = IDS.map((id) => ({ id }));

    const quoteIds = await listQuoteIds(highlights, 30);

    expect(await listQuoteIds(highlights.reverse(), 30)).toEqual(quoteIds);
});

it('selects each highlight about equally often', async () => {
    const quoteIds = await listQuoteIds(Array(10).fill(EARLIER), 1000);

    const counts = IDS.map((id) => quoteIds.filter((quoteId) => quoteId === id).length);
    expect(Math.min(...counts)).toBeGreaterThan(60);
    expect(Math.max(...counts)).toBeLessThan(140);
});
