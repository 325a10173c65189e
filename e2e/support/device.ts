import { randomUUID } from 'node:crypto';

import { readData } from '@/services/api/client';
import { openDatabase } from '@/services/database/database';
import type { DeletableEntityName, EntityName, UpdatePayloads } from '@/services/database/entities';
import { findRecord } from '@/services/database/rows';
import { createRecordStore } from '@/services/sync/recordStore';
import { type SendSyncRequest, synchronizeStore } from '@/services/sync/synchronize';
import { openNodeConnection } from '@tests/sqlite';

import type { Account } from './accounts';

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** The app's database and sync code without its screens, after a first sync with `account`. */
export async function createDevice(account: Account) {
    const clock = { offsetMs: 0 };
    const store = createRecordStore(await openDatabase(openNodeConnection()), {
        getCurrentTime: () => new Date(Date.now() + clock.offsetMs),
        generateId: randomUUID,
    });
    const sendRequest: SendSyncRequest = (body) => readData(account.api.POST('/sync', { body }));
    await synchronizeStore(store, sendRequest);

    return {
        store,
        clock,
        sendRequest,
        syncStore: (send = sendRequest) => synchronizeStore(store, send),
        findRecord: <Name extends EntityName>(entity: Name, id: string) =>
            findRecord(store.database, entity, id),
        updateRecord: <Name extends keyof UpdatePayloads>(
            entity: Name,
            id: string,
            fields: UpdatePayloads[Name],
        ) => store.writeRecords((writer) => writer.updateRecord(entity, id, fields)),
        deleteRecord: (entity: DeletableEntityName, id: string) =>
            store.writeRecords((writer) => writer.deleteRecord(entity, id)),
    };
}

/** Syncs each of `devices` in order, twice, so that all have each other's changes. */
export async function syncDevices(...devices: Device[]) {
    for (const device of [...devices, ...devices]) await device.syncStore();
}
