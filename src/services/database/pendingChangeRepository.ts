import type { SqlExecutor } from '@/platform/sqlite';
import type { Schemas } from '@/services/api/types';

import type { EntityName } from './entities';
import { insertRow, selectCount, selectRecords } from './rows';

export type Change = Required<Schemas['Change']> & { entity: EntityName };

export interface PendingChange extends Change {
    sequence: number;
    errorCode: string | null;
}

export interface PendingChangeCounts {
    unsentCount: number;
    rejectedCount: number;
}

/** Appends `change` to the queue, or inserts it at `sequence`. */
export function insertPendingChange(
    executor: SqlExecutor,
    change: Change,
    sequence?: number,
): Promise<void> {
    return insertRow(executor, 'pendingChanges', { ...change, sequence });
}

/** Returns the oldest unsent changes: at least one, and no more than fit in both limits. */
export function listUnsentChanges(
    executor: SqlExecutor,
    maxCount: number,
    maxPayloadBytes: number,
): Promise<PendingChange[]> {
    return selectRecords(
        executor,
        `SELECT sequence, id, entity, entityId, op, createdAt, errorCode, payload FROM (
             SELECT *, sum(octet_length(payload)) OVER (ORDER BY sequence) AS totalBytes
             FROM (SELECT * FROM pendingChanges WHERE errorCode IS NULL ORDER BY sequence LIMIT ?)
         ) WHERE totalBytes - octet_length(payload) < ? ORDER BY sequence`,
        [maxCount, maxPayloadBytes],
    );
}

/** Returns the unsent changes that affect one of `recordIds`. A grade affects its card. */
export function listUnsentChangesOfRecords(
    executor: SqlExecutor,
    recordIds: string[],
): Promise<PendingChange[]> {
    return selectRecords(
        executor,
        `WITH recordIds AS MATERIALIZED (SELECT value FROM json_each(?))
         SELECT pendingChanges.* FROM pendingChanges
         LEFT JOIN reviewLogs ON entity = 'reviewLog' AND reviewLogs.id = entityId
         WHERE errorCode IS NULL AND (entityId IN recordIds OR highlightId IN recordIds)
         ORDER BY sequence`,
        [JSON.stringify(recordIds)],
    );
}

export function listRejectedChanges(executor: SqlExecutor): Promise<PendingChange[]> {
    return selectRecords(
        executor,
        'SELECT * FROM pendingChanges WHERE errorCode IS NOT NULL ORDER BY sequence',
    );
}

export async function countPendingChanges(executor: SqlExecutor): Promise<PendingChangeCounts> {
    const [counts] = await executor.selectRows<PendingChangeCounts>(
        `SELECT count(*) - count(errorCode) AS unsentCount, count(errorCode) AS rejectedCount
         FROM pendingChanges`,
    );
    return counts ?? { unsentCount: 0, rejectedCount: 0 };
}

export function getFirstSequence(executor: SqlExecutor): Promise<number> {
    return selectCount(executor, 'SELECT min(sequence) FROM pendingChanges');
}

export async function setRejection(
    executor: SqlExecutor,
    { sequence, payload }: PendingChange,
    errorCode: string | null,
): Promise<void> {
    await executor.runStatement(
        'UPDATE pendingChanges SET errorCode = ?, payload = ? WHERE sequence = ?',
        [errorCode, JSON.stringify(payload), sequence],
    );
}

export async function deletePendingChanges(
    executor: SqlExecutor,
    changes: PendingChange[],
): Promise<void> {
    await executor.runStatement(
        'DELETE FROM pendingChanges WHERE sequence IN (SELECT value FROM json_each(?))',
        [JSON.stringify(changes.map((change) => change.sequence))],
    );
}
