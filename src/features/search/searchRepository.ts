import type { SqlExecutor } from '@/platform/sqlite';
import type { Database } from '@/services/database/database';
import { countVisibleHighlights } from '@/services/database/highlightRepository';
import { selectCount } from '@/services/database/rows';
import { listTags } from '@/services/database/tagRepository';

import { buildKeywordQuery, type SqlFragment } from './keywordQuery';
import { updateSearchIndex } from './searchIndexRepository';

export interface RecordIds {
    highlightIds: string[];
    itemIds: string[];
}

export interface LibraryCounts {
    highlightCount: number;
    itemCount: number;
}

/** Returns the records that contain every one of the normalized `terms`, best first. */
export async function findKeywordMatches(database: Database, terms: string[]): Promise<RecordIds> {
    if (terms.length === 0) return { highlightIds: [], itemIds: [] };
    await updateSearchIndex(database);
    const tags = await listTags(database);
    return {
        highlightIds: await selectIds(database, buildKeywordQuery('highlight', terms, tags)),
        itemIds: await selectIds(database, buildKeywordQuery('item', terms, tags)),
    };
}

export async function countLibraryRecords(executor: SqlExecutor): Promise<LibraryCounts> {
    return {
        highlightCount: await countVisibleHighlights(executor),
        itemCount: await selectCount(
            executor,
            'SELECT count(*) FROM items WHERE deletedAt IS NULL',
        ),
    };
}

async function selectIds(executor: SqlExecutor, { sql, values }: SqlFragment): Promise<string[]> {
    const rows = await executor.selectRows<{ id: string }>(sql, values);
    return rows.map(({ id }) => id);
}
