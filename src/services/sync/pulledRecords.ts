import type { SqlExecutor } from '@/platform/sqlite';
import type { Schemas } from '@/services/api/types';
import { type EntityName, getTableName, type TableName } from '@/services/database/entities';
import { listUnsentChangesOfRecords } from '@/services/database/pendingChangeRepository';

import { applyChange } from './applyChange';
import { revertGrade } from './cardProjection';

export type PulledRecord = Schemas['SyncResponse']['records'][number];

// Cards are last, so that the server's copy replaces one that a removed log entry reverted.
const STORAGE_ORDER: EntityName[] = [
    'user',
    'tag',
    'item',
    'highlight',
    'readingSession',
    'reviewLog',
    'reviewCard',
];

// Every open database has the latest schema, so one cache serves them all.
const columnsByTable: Partial<Record<TableName, { name: string }[]>> = {};

/** Stores the server's `records`, reapplies unsent changes and returns the tables that changed. */
export async function storePulledRecords(
    executor: SqlExecutor,
    records: PulledRecord[],
): Promise<TableName[]> {
    const changedTables: TableName[] = [];
    for (const entity of STORAGE_ORDER) {
        const entityRecords = records.filter((record) => record.entity === entity);
        const rows = entityRecords.flatMap((record) => record.data ?? []);
        const absentIds = entityRecords.filter(({ data }) => !data).map(({ entityId }) => entityId);
        const changedRowCount =
            (await upsertRows(executor, entity, rows)) +
            (await removeRows(executor, entity, absentIds));
        if (changedRowCount > 0) changedTables.push(getTableName(entity));
    }
    if (changedTables.includes('reviewLogs')) changedTables.push('reviewCards');

    const recordIds = records.map((record) => record.entityId);
    for (const change of await listUnsentChangesOfRecords(executor, recordIds)) {
        await applyChange(executor, change);
    }
    return changedTables;
}

/** Writes all `rows` with one statement and returns how many differed from the stored ones. */
async function upsertRows(
    executor: SqlExecutor,
    entity: EntityName,
    rows: Record<string, unknown>[],
): Promise<number> {
    const [firstRow] = rows;
    if (!firstRow) return 0;
    const table = getTableName(entity);
    // A newer server may send fields that the table lacks, and the table may have local columns.
    const columns = (await listColumnNames(executor, table)).filter((name) => name in firstRow);
    const dataColumns = columns.filter((column) => column !== 'id');
    const newValues = dataColumns.map((column) => `excluded.${column}`).join();
    // Materializing each row as JSONB parses it once instead of once for each column.
    return executor.runStatement(
        `WITH pulledRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
         INSERT INTO ${table} (${columns.join()})
         SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM pulledRows WHERE true
         ON CONFLICT (id) DO UPDATE SET (${dataColumns.join()}) = (${newValues})
         WHERE (${dataColumns.join()}) IS NOT (${newValues})`,
        [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
    );
}

async function listColumnNames(executor: SqlExecutor, table: TableName): Promise<string[]> {
    const sql = 'SELECT name FROM pragma_table_info(?)';
    columnsByTable[table] ??= await executor.selectRows<{ name: string }>(sql, [table]);
    return columnsByTable[table].map(({ name }) => name);
}

async function removeRows(
    executor: SqlExecutor,
    entity: EntityName,
    ids: string[],
): Promise<number> {
    let removedRowCount = 0;
    for (const id of ids) {
        if (entity === 'reviewLog') await revertGrade(executor, id);
        const sql = `DELETE FROM ${getTableName(entity)} WHERE id = ?`;
        removedRowCount += await executor.runStatement(sql, [id]);
    }
    return removedRowCount;
}
