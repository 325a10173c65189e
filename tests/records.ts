/** Builders that store a record with defaults, so that a test states only what matters to it. */
import type { Highlight, Item, Schemas, User } from '@/services/api/types';
import { openDatabase } from '@/services/database/database';
import {
    type EntityName,
    type EntityRecords,
    getTableName,
    type TableName,
} from '@/services/database/entities';
import { updateRow } from '@/services/database/rows';
import { updateSyncState } from '@/services/database/syncStateRepository';
import { storePulledRecords } from '@/services/sync/pulledRecords';
import { createRecordStore, type RecordStore } from '@/services/sync/recordStore';

import { openNodeConnection } from './sqlite';

const DAY_MS = 24 * 3600 * 1000;

export function buildUser(fields: Partial<User> = {}): User {
    return {
        id: '00000000-0000-4000-8000-000000000001',
        email: 'ada@example.com',
        inboxAddress: 'ada-7k2m9xqp@in.example.com',
        trialEndsAt: new Date(Date.now() + 14 * DAY_MS).toISOString(),
        subscriptionExpiresAt: null,
        subscriptionStatus: 'trial',
        timezone: 'UTC',
        theme: 'system',
        dailyCardCount: 10,
        isRecallEnabled: false,
        hasSeenGradeGuide: true,
        isReminderEnabled: true,
        reviewTime: '08:00',
        reviewChannel: 'email',
        reminderDeviceId: null,
        isAutoDownloadEnabled: true,
        autoDownloadCount: 20,
        aiInstructions: '',
        createdAt: new Date().toISOString(),
        updatedAt: new Date().toISOString(),
        ...fields,
    };
}

/** Returns the store of a signed-in user whose first sync is complete. */
export async function createTestStore(
    userFields: Partial<User> = {},
    connection = openNodeConnection(),
) {
    const database = await openDatabase(connection);
    const user = buildUser(userFields);
    await storePulledRecords(database, [{ entity: 'user', entityId: user.id, data: user }]);
    await updateSyncState(database, { hasCompletedFirstSync: true });
    return createRecordStore(database, {
        getCurrentTime: () => new Date(),
        generateId: () => crypto.randomUUID(),
    });
}

export function createItem(store: RecordStore, fields: Schemas['ItemCreate'] = {}) {
    const defaults: Partial<Item> = {
        type: 'book',
        title: 'Walden',
        author: 'Henry David Thoreau',
    };
    return store.writeRecords((writer) => writer.createRecord('item', { ...defaults, ...fields }));
}

export async function createHighlight(store: RecordStore, fields: Partial<Highlight> = {}) {
    const itemId = fields.itemId ?? (await createItem(store));
    const text = 'Our life is frittered away by detail.';
    return store.writeRecords((writer) =>
        writer.createRecord('highlight', { text, ...fields, itemId }),
    );
}

export function createTag(store: RecordStore, name: string) {
    return store.writeRecords((writer) => writer.createRecord('tag', { name }));
}

/** Writes `fields` as a pull would: server-owned fields too, and with no pending change. */
export async function setFields<Name extends EntityName>(
    store: RecordStore,
    entity: Name,
    id: string,
    fields: Partial<EntityRecords[Name]>,
) {
    await updateRow(store.database, getTableName(entity), id, fields);
    store.emitEvent({
        changedTables: new Set<TableName>([getTableName(entity)]),
        hasNewChanges: false,
    });
}
