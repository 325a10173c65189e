import type { Schemas } from '@/services/api/types';
import { getSyncState, updateSyncState } from '@/services/database/syncStateRepository';
import { createTag, createTestStore } from '@tests/records';

import { synchronizeStore } from './synchronize';

const PAGE_COUNT = 3;

/** Applies every change and returns the next of PAGE_COUNT empty pages. */
async function respondWithNextPage({
    cursor,
    changes,
}: Schemas['SyncRequest']): Promise<Schemas['SyncResponse']> {
    return {
        changeResults: changes.map(({ id }) => ({ id, status: 'applied', error: null })),
        records: [],
        cursor: cursor + 1,
        hasMore: cursor + 1 < PAGE_COUNT,
        epoch: 'epoch',
    };
}

it('requests the next page before it has stored the current one', async () => {
    const store = await createTestStore();
    const storedCursors: number[] = [];

    await synchronizeStore(store, async (request) => {
        storedCursors.push((await getSyncState(store.database)).cursor);
        return respondWithNextPage(request);
    });

    expect(storedCursors).toEqual([0, 0, 1]);
});

it('has emitted the tables of the last page when it resolves', async () => {
    const store = await createTestStore();
    await createTag(store, 'habit');
    await updateSyncState(store.database, { hasCompletedFirstSync: false });
    const emittedTables: string[][] = [];
    store.addListener(({ changedTables }) => emittedTables.push([...changedTables]));

    await synchronizeStore(store, respondWithNextPage);

    expect(emittedTables).toEqual([['pendingChanges'], ['syncState']]);
});

it('sends a change that is made during a pull once, with the next request', async () => {
    const store = await createTestStore();
    const sentChangeCounts: number[] = [];

    await synchronizeStore(store, async (request) => {
        if (request.cursor === 0) await createTag(store, 'habit');
        sentChangeCounts.push(request.changes.length);
        return respondWithNextPage(request);
    });

    expect(sentChangeCounts).toEqual([0, 1, 0]);
});

it('keeps a page when the request for the next one fails', async () => {
    const store = await createTestStore();
    const sendRequest = jest
        .fn()
        .mockImplementationOnce(respondWithNextPage)
        .mockRejectedValue(new Error('Connection reset'));

    await expect(synchronizeStore(store, sendRequest)).rejects.toThrow('Connection reset');

    expect(await getSyncState(store.database)).toMatchObject({ cursor: 1 });
});
