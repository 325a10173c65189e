import { createTestStore } from '@tests/records';

import { insertRecentQuery, listRecentQueries } from './recentQueryRepository';

async function listQueriesAfterInserting(texts: string[]) {
    const { database } = await createTestStore();
    for (const text of texts) await insertRecentQuery(database, 'search', text);
    return listRecentQueries(database, 'search');
}

it('moves a repeated query to the front', async () => {
    expect(await listQueriesAfterInserting(['mind', 'time', 'Mind'])).toEqual(['Mind', 'time']);
});

it('keeps the eight newest queries', async () => {
    expect(await listQueriesAfterInserting([...'0123456789'])).toEqual([...'98765432']);
});
