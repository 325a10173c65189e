import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import { VISIBLE_HIGHLIGHTS } from '@/services/database/highlightRepository';
import { selectCount } from '@/services/database/rows';

import { normalizeSearchText } from './searchText';

export const INDEX_BATCH_SIZE = 1000;

const NEXT_BATCH = `searchIndexQueue ORDER BY sequence LIMIT ${INDEX_BATCH_SIZE}`;

type SearchEntry = Record<'id' | 'entity' | 'tagIds' | 'heading' | 'body', string>;

/** Empties the queue. Each batch is its own transaction, so other reads and writes interleave. */
export async function updateSearchIndex(database: Database): Promise<void> {
    while (await selectCount(database, 'SELECT EXISTS (SELECT 1 FROM searchIndexQueue)')) {
        await database.runTransaction(indexNextBatch);
    }
}

async function indexNextBatch(executor: SqlExecutor): Promise<void> {
    const records = await executor.selectRows<SearchEntry>(
        `WITH batch AS (SELECT id FROM ${NEXT_BATCH})
         SELECT id, 'item' AS entity, tagIds, title || ' ' || author AS heading, annotation AS body
         FROM items WHERE id IN batch AND deletedAt IS NULL
         UNION ALL
         SELECT highlights.id, 'highlight', highlights.tagIds, title || ' ' || author,
            text || ' ' || note
         FROM ${VISIBLE_HIGHLIGHTS} WHERE highlights.id IN batch`,
    );
    const rows = records.map(({ id, entity, tagIds, heading, body }) => [
        id,
        entity,
        tagIds,
        normalizeSearchText(` ${heading} `),
        normalizeSearchText(` ${body} `),
    ]);
    await executor.executeScript(
        `DELETE FROM searchEntries WHERE id IN (SELECT id FROM ${NEXT_BATCH});
         DELETE FROM searchIndexQueue WHERE sequence IN (SELECT sequence FROM ${NEXT_BATCH});`,
    );
    await executor.runStatement(
        `INSERT INTO searchEntries (id, entity, tagIds, heading, body)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
        [JSON.stringify(rows)],
    );
}
