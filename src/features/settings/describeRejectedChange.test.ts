import '@/i18n';

import type { PendingChange } from '@/services/database/pendingChangeRepository';
import { createItem, createTestStore } from '@tests/records';

import { describeRejectedChange } from './describeRejectedChange';

it.each<[string, Partial<PendingChange>]>([
    [
        'Saving “https://example.com/a”',
        { entityId: 'absent', op: 'create', payload: { sourceUrl: 'https://example.com/a' } },
    ],
    [
        'Highlighting “Simplify.”',
        { entity: 'highlight', op: 'create', payload: { text: 'Simplify.' } },
    ],
    ['Your note “<b>Mine</b>”', { entity: 'highlight', payload: { note: '<b>Mine</b>' } }],
    ['Moving “Walden”', { payload: { location: 'archive' } }],
    ['Removing “Walden” from favorites', { payload: { isFavorite: false } }],
    ['Deleting “Walden”', { op: 'delete' }],
    ['Restoring an item', { entityId: 'absent', payload: { deletedAt: null } }],
    ['A change to your settings', { entity: 'user', payload: { dailyCardCount: 80 } }],
])('describes a change as: %s', async (expected, fields) => {
    const store = await createTestStore();
    const change: PendingChange = {
        id: store.generateId(),
        sequence: 1,
        createdAt: new Date().toISOString(),
        errorCode: 'gone',
        entity: 'item',
        entityId: await createItem(store),
        op: 'update',
        payload: {},
        ...fields,
    };

    const { action } = await describeRejectedChange(store.database, change);

    expect(action).toBe(expected);
});
