import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/platform/adapters';

import { type ApiClient, type ApiConnection, createApiClient, readData } from './api/client';
import type { User } from './api/types';
import { openDatabase } from './database/database';
import { findRecord } from './database/rows';
import { storePulledRecords } from './sync/pulledRecords';
import { createRecordStore, type RecordStore } from './sync/recordStore';
import { synchronizeStore } from './sync/synchronize';
import { createSyncScheduler, type SyncScheduler } from './sync/syncScheduler';

/** Everything that belongs to the signed-in account. */
export interface AccountServices {
    /** The user as stored when the account was opened. */
    initialUser: User;
    connection: ApiConnection;
    api: ApiClient;
    store: RecordStore;
    syncScheduler: SyncScheduler;
}

export function getDatabaseName(userId: string): string {
    return `${userId}.db`;
}

/** Opens the local database of `user`. It makes no request, so it also works offline. */
export async function openAccountServices(
    adapters: Adapters,
    user: User,
    sessionToken: string,
): Promise<AccountServices> {
    const database = await openDatabase(
        await adapters.sqlite.openConnection(getDatabaseName(user.id)),
    );
    const storedUser = await findRecord(database, 'user', user.id);
    if (!storedUser) {
        await storePulledRecords(database, [{ entity: 'user', entityId: user.id, data: user }]);
    }
    const store = createRecordStore(database, {
        getCurrentTime: () => new Date(),
        generateId: randomUUID,
    });
    return createAccountServices(store, storedUser ?? user, {
        apiUrl: adapters.apiUrl,
        token: sessionToken,
    });
}

export function createAccountServices(
    store: RecordStore,
    initialUser: User,
    connection: ApiConnection,
): AccountServices {
    const api = createApiClient(connection);
    const syncScheduler = createSyncScheduler(() =>
        synchronizeStore(store, (body) => readData(api.POST('/sync', { body }))),
    );
    return { initialUser, connection, api, store, syncScheduler };
}
