import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import { VISIBLE_HIGHLIGHTS } from '@/services/database/highlightRepository';

import { buildEntryText } from './entryText';

export const INDEX_BATCH_SIZE = 2500;

/** For each entity, the records of a batch that get an entry, and the texts of that entry. */
const INDEX_SOURCES = {
    highlight: {
        table: 'highlights',
        visibleRecords: `${VISIBLE_HIGHLIGHTS} WHERE highlights.rowid IN batch`,
        texts: "text || ' ' || note, title || ' ' || author",
    },
    item: {
        table: 'items',
        visibleRecords: 'items WHERE rowid IN batch AND deletedAt IS NULL',
        texts: "title || ' ' || author, annotation",
    },
};

export type SearchEntity = keyof typeof INDEX_SOURCES;

type RecordTexts = [rowId: number, rankedText: string, otherText: string];

/** Empties the queue. Each batch is its own transaction, so other reads and writes interleave. */
export async function updateSearchIndex(database: Database): Promise<void> {
    let hasIndexedRecords = true;
    while (hasIndexedRecords) hasIndexedRecords = await indexNextBatch(database, INDEX_BATCH_SIZE);
}

/** Indexes up to `batchSize` queued records. Returns false if the queue was empty. */
export async function indexNextBatch(database: Database, batchSize: number): Promise<boolean> {
    const [nextRecord] = await database.selectRows<{ entity: SearchEntity }>(
        'SELECT entity FROM searchIndexQueue LIMIT 1',
    );
    if (!nextRecord) return false;
    await database.runTransaction((executor) =>
        replaceEntries(executor, nextRecord.entity, batchSize),
    );
    return true;
}

async function replaceEntries(
    executor: SqlExecutor,
    entity: SearchEntity,
    batchSize: number,
): Promise<void> {
    const { table, visibleRecords, texts } = INDEX_SOURCES[entity];
    const batch = `SELECT recordRowId FROM searchIndexQueue WHERE entity = '${entity}'
        ORDER BY recordRowId LIMIT ${batchSize}`;
    // One JSON value crosses the boundary to SQLite much faster than one row for each record.
    const [row] = await executor.selectRows<{ records: string }>(
        `WITH batch AS (${batch})
         SELECT json_group_array(json_array(${table}.rowid, ${texts})) AS records
         FROM ${visibleRecords}`,
    );
    const records = JSON.parse(row?.records ?? '[]') as RecordTexts[];
    const entries = records.map(([rowId, rankedText, otherText]) => [
        rowId,
        buildEntryText(rankedText, otherText),
    ]);
    await executor.executeScript(
        `DELETE FROM ${entity}SearchEntries WHERE recordRowId IN (${batch});
         DELETE FROM searchIndexQueue WHERE entity = '${entity}' AND recordRowId IN (${batch});`,
    );
    await executor.runStatement(
        `INSERT INTO ${entity}SearchEntries (recordRowId, text, tagIds, id)
         SELECT record.rowid, entry.value, record.tagIds, record.id
         FROM json_each(?) AS entry CROSS JOIN ${table} AS record ON record.rowid = entry.key`,
        [JSON.stringify(Object.fromEntries(entries))],
    );
}
