import { expect } from '@playwright/test';

import { listItemHighlights } from '@/services/database/highlightRepository';
import { countPendingChanges } from '@/services/database/pendingChangeRepository';
import { updateSyncState } from '@/services/database/syncStateRepository';
import { listTags } from '@/services/database/tagRepository';
import { subscribeToLiveUpdates } from '@/services/sync/liveUpdates';
import { createHighlight, createItem, createTag } from '@tests/records';

import { test } from './fixtures';
import { syncDevices } from '../support/device';
import { API_URL } from '../support/environment';

test('a retry after a lost response does not overwrite a later edit', async ({
    phone,
    tablet,
    highlightId,
}) => {
    await phone.updateRecord('highlight', highlightId, { note: 'First' });
    const failedSync = phone.syncStore(async (request) => {
        await phone.sendRequest(request);
        throw new Error('Connection reset');
    });
    await expect(failedSync).rejects.toThrow('Connection reset');
    await tablet.updateRecord('highlight', highlightId, { note: 'Second' });

    await syncDevices(tablet, phone);

    expect(await phone.findRecord('highlight', highlightId)).toMatchObject({ note: 'Second' });
});

test('an edit made during a sync survives its response', async ({ phone, highlightId }) => {
    await phone.updateRecord('highlight', highlightId, { note: 'Before' });

    await phone.syncStore(async (request) => {
        await phone.updateRecord('highlight', highlightId, { note: 'During' });
        return phone.sendRequest(request);
    });

    expect(await phone.findRecord('highlight', highlightId)).toMatchObject({ note: 'During' });
    expect(await countPendingChanges(phone.store.database)).toMatchObject({ unsentCount: 1 });
});

test('a queue longer than one batch and one page arrives whole', async ({ phone, tablet }) => {
    const itemId = await createItem(phone.store);
    for (let index = 0; index < 1100; index++) await createHighlight(phone.store, { itemId });

    await syncDevices(phone, tablet);

    expect(await listItemHighlights(tablet.store.database, itemId)).toHaveLength(1100);
});

test('a write on one device notifies the others', async ({ account, phone }) => {
    let eventCount = 0;
    const connection = { apiUrl: API_URL, token: account.sessionToken };
    const disconnect = subscribeToLiveUpdates(connection, () => eventCount++);
    await expect.poll(() => eventCount).toBe(1);

    await createTag(phone.store, 'habit');
    await phone.syncStore();

    await expect.poll(() => eventCount).toBe(2);
    disconnect();
});

test('after a new epoch the device uploads the records that the server lacks', async ({
    phone,
    tablet,
}) => {
    const tagId = await createTag(phone.store, 'acknowledged before the restore');
    await phone.store.database.runStatement('DELETE FROM pendingChanges');
    await updateSyncState(phone.store.database, { epoch: 'epoch before the restore' });
    await phone.updateRecord('tag', tagId, { name: 'renamed after the restore' });

    await syncDevices(phone, tablet);

    expect(await listTags(tablet.store.database)).toMatchObject([
        { id: tagId, name: 'renamed after the restore' },
    ]);
});
