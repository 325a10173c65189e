import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import type {
    CreatePayloads,
    DeletableEntityName,
    TableName,
    UpdatePayloads,
} from '@/services/database/entities';
import { type Change, insertPendingChange } from '@/services/database/pendingChangeRepository';

import { applyChange } from './applyChange';

/** Writes rows together with the changes that sync them, inside one transaction. */
export interface RecordWriter {
    /** Reads inside the transaction. */
    executor: SqlExecutor;
    /** Returns the id of the new record. */
    createRecord<Name extends keyof CreatePayloads>(
        entity: Name,
        fields: CreatePayloads[Name],
    ): Promise<string>;
    updateRecord<Name extends keyof UpdatePayloads>(
        entity: Name,
        id: string,
        fields: UpdatePayloads[Name],
    ): Promise<void>;
    deleteRecord(entity: DeletableEntityName, id: string): Promise<void>;
}

export interface StoreEvent {
    changedTables: ReadonlySet<TableName>;
    /** Whether changes were added to the queue, so that a sync is due. */
    hasNewChanges: boolean;
}

export interface StoreEnvironment {
    getCurrentTime(): Date;
    generateId(): string;
}

/** The local copy of one account. Every user action is one call of `writeRecords`. */
export interface RecordStore extends StoreEnvironment {
    database: Database;
    writeRecords<Result>(work: (writer: RecordWriter) => Promise<Result>): Promise<Result>;
    emitEvent(event: StoreEvent): void;
    /** Returns a function that removes `listener`. */
    addListener(listener: (event: StoreEvent) => void): () => void;
}

export function createRecordStore(database: Database, environment: StoreEnvironment): RecordStore {
    const listeners = new Set<(event: StoreEvent) => void>();
    const emitEvent = (event: StoreEvent): void => listeners.forEach((listener) => listener(event));

    return {
        ...environment,
        database,
        emitEvent,
        addListener(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        async writeRecords(work) {
            const changedTables = new Set<TableName>();
            const result = await database.runTransaction((executor) =>
                work(createWriter(executor, environment, changedTables)),
            );
            if (changedTables.size > 0) emitEvent({ changedTables, hasNewChanges: true });
            return result;
        },
    };
}

function createWriter(
    executor: SqlExecutor,
    { generateId, getCurrentTime }: StoreEnvironment,
    changedTables: Set<TableName>,
): RecordWriter {
    async function writeChange(fields: Omit<Change, 'id' | 'createdAt'>): Promise<void> {
        const change = { ...fields, id: generateId(), createdAt: getCurrentTime().toISOString() };
        await insertPendingChange(executor, change);
        changedTables.add('pendingChanges');
        for (const table of await applyChange(executor, change)) changedTables.add(table);
    }

    return {
        executor,
        async createRecord(entity, payload) {
            const entityId = generateId();
            await writeChange({ entity, entityId, op: 'create', payload });
            return entityId;
        },
        updateRecord: (entity, entityId, payload) =>
            writeChange({ entity, entityId, op: 'update', payload }),
        deleteRecord: (entity, entityId) =>
            writeChange({ entity, entityId, op: 'delete', payload: {} }),
    };
}
