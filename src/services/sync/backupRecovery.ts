/** After the server is restored from a backup, the device uploads the records that it lacks. */
import type { SqlExecutor } from '@/platform/sqlite';
import { type CreatePayloads, getTableName } from '@/services/database/entities';
import {
    type Change,
    getFirstSequence,
    insertPendingChange,
} from '@/services/database/pendingChangeRepository';
import { selectRecords } from '@/services/database/rows';
import { updateSyncState } from '@/services/database/syncStateRepository';

import type { PulledRecord } from './pulledRecords';

type CreatableEntityName = keyof CreatePayloads;
type StoredRecord = Record<string, unknown> & { id: string; createdAt: string };

// A record is listed after those that it refers to.
const CREATE_FIELDS: { [Name in CreatableEntityName]: (keyof CreatePayloads[Name])[] } = {
    tag: ['name'],
    item: [
        'type',
        'title',
        'author',
        'sourceUrl',
        'location',
        'isRead',
        'readAt',
        'isFavorite',
        'annotation',
        'tagIds',
        'progress',
        'position',
        'lastOpenedAt',
        'createdAt',
    ],
    highlight: [
        'itemId',
        'text',
        'note',
        'color',
        'anchor',
        'locationLabel',
        'sortOrder',
        'tagIds',
        'isFavorite',
        'inReview',
        'recallPhrases',
        'origin',
        'createdAt',
    ],
    reviewLog: [
        'highlightId',
        'grade',
        'reviewedAt',
        'localDate',
        'isPractice',
        'ease',
        'intervalDays',
        'repetitions',
        'dueAt',
    ],
    readingSession: ['itemId', 'startedAt', 'seconds'],
};
const CREATABLE_ENTITIES = Object.keys(CREATE_FIELDS) as CreatableEntityName[];

/** Marks every local record as unconfirmed and restarts the pull from cursor 0. */
export async function startRecovery(executor: SqlExecutor, epoch: string): Promise<void> {
    for (const entity of CREATABLE_ENTITIES) {
        await executor.runStatement(
            `INSERT OR IGNORE INTO unconfirmedRecords SELECT ?, id FROM ${getTableName(entity)}`,
            [entity],
        );
    }
    await updateSyncState(executor, { epoch, cursor: 0, isRecovering: true });
}

export async function confirmRecords(
    executor: SqlExecutor,
    records: PulledRecord[],
): Promise<void> {
    await executor.runStatement(
        `DELETE FROM unconfirmedRecords
         WHERE (entity, entityId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(records.map((record) => [record.entity, record.entityId]))],
    );
}

/** Queues the records that are still unconfirmed ahead of the changes that may edit them. */
export async function finishRecovery(
    executor: SqlExecutor,
    generateId: () => string,
): Promise<void> {
    const changes: Change[] = [];
    for (const entity of CREATABLE_ENTITIES) {
        for (const record of await listUnconfirmedRecords(executor, entity)) {
            const target = { entity, entityId: record.id, createdAt: record.createdAt };
            const payload = Object.fromEntries(
                CREATE_FIELDS[entity].map((field) => [field, record[field]]),
            );
            changes.push({ ...target, id: generateId(), op: 'create', payload });
            if (record.deletedAt)
                changes.push({ ...target, id: generateId(), op: 'delete', payload: {} });
        }
    }
    const firstSequence = (await getFirstSequence(executor)) - changes.length;
    for (const [index, change] of changes.entries()) {
        await insertPendingChange(executor, change, firstSequence + index);
    }
    await executor.runStatement('DELETE FROM unconfirmedRecords');
    await updateSyncState(executor, { isRecovering: false });
}

async function listUnconfirmedRecords(
    executor: SqlExecutor,
    entity: CreatableEntityName,
): Promise<StoredRecord[]> {
    const records = await selectRecords<StoredRecord>(
        executor,
        `SELECT * FROM ${getTableName(entity)}
         WHERE id IN (SELECT entityId FROM unconfirmedRecords WHERE entity = ?) ORDER BY createdAt`,
        [entity],
    );
    return records.filter((record) => !record.mergedIntoId);
}
