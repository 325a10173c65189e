/** Conversion between records and rows. A column name has the same type in every table. */
import type { SqlExecutor, SqlValue } from '@/platform/sqlite';

import { type EntityName, type EntityRecords, getTableName, type TableName } from './entities';

const BOOLEAN_COLUMN = /^(is[A-Z]|has[A-Z]|inReview$)/;
const JSON_COLUMNS = new Set(['tagIds', 'recallPhrases', 'payload']);

/** Runs a query and decodes its JSON columns and its boolean columns (`isX`, `hasX`, `inReview`). */
export async function selectRecords<Result>(
    executor: SqlExecutor,
    sql: string,
    values: SqlValue[] = [],
): Promise<Result[]> {
    const rows = await executor.selectRows<Record<string, unknown>>(sql, values);
    const columns = Object.keys(rows[0] ?? {});
    const booleanColumns = columns.filter((column) => BOOLEAN_COLUMN.test(column));
    const jsonColumns = columns.filter((column) => JSON_COLUMNS.has(column));
    for (const row of rows) {
        for (const column of booleanColumns) row[column] = Boolean(row[column]);
        for (const column of jsonColumns) row[column] = JSON.parse(String(row[column]));
    }
    return rows as Result[];
}

/** Returns the first column of the first row of a query that yields one number. */
export async function selectCount(
    executor: SqlExecutor,
    sql: string,
    values: SqlValue[] = [],
): Promise<number> {
    const [row = {}] = await executor.selectRows<Record<string, number | null>>(sql, values);
    return Object.values(row)[0] ?? 0;
}

/** Returns the record with `id`, deleted or not. */
export async function findRecord<Name extends EntityName>(
    executor: SqlExecutor,
    entity: Name,
    id: string,
): Promise<EntityRecords[Name] | null> {
    const sql = `SELECT * FROM ${getTableName(entity)} WHERE id = ?`;
    const [record] = await selectRecords<EntityRecords[Name]>(executor, sql, [id]);
    return record ?? null;
}

/** Inserts a row unless its id exists. Columns that `fields` lacks take their defaults. */
export async function insertRow(
    executor: SqlExecutor,
    table: TableName,
    fields: object,
): Promise<void> {
    const { columns, values } = encodeFields(fields);
    const placeholders = columns.map(() => '?').join();
    await executor.runStatement(
        `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders}) ON CONFLICT DO NOTHING`,
        values,
    );
}

export async function updateRow(
    executor: SqlExecutor,
    table: TableName,
    id: string,
    fields: object,
): Promise<void> {
    const { assignments, values } = encodeFields(fields);
    await executor.runStatement(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id]);
}

interface EncodedFields {
    columns: string[];
    /** `column = ?` for each column, for an UPDATE statement. */
    assignments: string;
    values: SqlValue[];
}

/** Encodes the entries of `fields` that are not undefined. */
export function encodeFields(fields: object): EncodedFields {
    const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
    return {
        columns: entries.map(([column]) => column),
        assignments: entries.map(([column]) => `${column} = ?`).join(),
        values: entries.map(([, value]) => encodeValue(value)),
    };
}

function encodeValue(value: unknown): SqlValue {
    if (typeof value === 'boolean') return Number(value);
    if (typeof value === 'object' && value !== null) return JSON.stringify(value);
    return value as SqlValue;
}
