import { expect } from '@playwright/test';

import { listRejectedChanges } from '@/services/database/pendingChangeRepository';
import { listTags } from '@/services/database/tagRepository';
import { discardRejectedChanges } from '@/services/sync/rejectedChanges';
import { createItem, createTag } from '@tests/records';

import { test } from './fixtures';
import { createAccount } from '../support/accounts';
import { createDevice, syncDevices } from '../support/device';

test('one rejected change among five does not block the other four', async ({ phone, tablet }) => {
    for (const name of ['a', 'b', 'x'.repeat(51), 'c', 'd']) await createTag(phone.store, name);

    await syncDevices(phone, tablet);

    const tags = await listTags(tablet.store.database);
    expect(tags.map((tag) => tag.name)).toEqual(['a', 'b', 'c', 'd']);
});

test('a write to a server-owned field is corrected on the device', async ({ account, phone }) => {
    const serverOwnedFields: object = { subscriptionStatus: 'active' };
    await phone.updateRecord('user', account.user.id, serverOwnedFields);

    await phone.syncStore();

    expect(await phone.findRecord('user', account.user.id)).toMatchObject({
        subscriptionStatus: 'trial',
    });
});

test('a lapsed user’s new item stays on the device as a rejected change', async () => {
    const phone = await createDevice(await createAccount('lapsed'));
    await createItem(phone.store, { title: 'Emma' });

    await phone.syncStore();

    expect(await listRejectedChanges(phone.store.database)).toMatchObject([
        { errorCode: 'subscription_required', payload: { title: 'Emma' } },
    ]);
});

test('a later edit of the same field drops a rejected one', async ({ phone, highlightId }) => {
    await phone.updateRecord('highlight', highlightId, { text: '' });
    await phone.syncStore();

    await phone.updateRecord('highlight', highlightId, { text: 'Valid text' });
    await phone.syncStore();

    expect(await listRejectedChanges(phone.store.database)).toEqual([]);
});

test('discarding removes the rejected changes', async ({ phone }) => {
    await createTag(phone.store, '');
    await phone.syncStore();

    await discardRejectedChanges(phone.store);

    expect(await listRejectedChanges(phone.store.database)).toEqual([]);
});
