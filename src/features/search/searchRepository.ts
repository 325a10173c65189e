import type { SqlExecutor, SqlValue } from '@/platform/sqlite';
import type { Tag } from '@/services/api/types';
import type { Database } from '@/services/database/database';
import { countVisibleHighlights } from '@/services/database/highlightRepository';
import { selectCount } from '@/services/database/rows';
import { listTags } from '@/services/database/tagRepository';

import { updateSearchIndex } from './searchIndexRepository';
import { normalizeSearchText } from './searchText';

export const MAX_MATCH_COUNT = 500;

/** The column whose matches decide the order. Matches elsewhere only qualify an entry. */
const RANKED_COLUMNS = { highlight: 'body', item: 'heading' };

export interface RecordIds {
    highlightIds: string[];
    itemIds: string[];
}

export interface LibraryCounts {
    highlightCount: number;
    itemCount: number;
}

interface SqlFragment {
    sql: string;
    values: SqlValue[];
}

/** Returns the records that contain every one of the normalized `terms`, best first. */
export async function findKeywordMatches(database: Database, terms: string[]): Promise<RecordIds> {
    if (terms.length === 0) return { highlightIds: [], itemIds: [] };
    await updateSearchIndex(database);
    const tags = await listTags(database);
    const filter = joinFragments(
        terms.map((term) => buildTermFilter(term, tags)),
        ' AND ',
    );
    return {
        highlightIds: await listMatchingIds(database, 'highlight', filter, terms),
        itemIds: await listMatchingIds(database, 'item', filter, terms),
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

async function listMatchingIds(
    executor: SqlExecutor,
    entity: keyof typeof RANKED_COLUMNS,
    filter: SqlFragment,
    terms: string[],
): Promise<string[]> {
    const column = RANKED_COLUMNS[entity];
    const score = buildScore(column, terms);
    const rows = await executor.selectRows<{ id: string }>(
        `SELECT id FROM searchEntries WHERE entity = '${entity}' AND ${filter.sql}
         ORDER BY ${score.sql} DESC, octet_length(${column}) LIMIT ${MAX_MATCH_COUNT}`,
        [...filter.values, ...score.values],
    );
    return rows.map(({ id }) => id);
}

function buildTermFilter(term: string, tags: Tag[]): SqlFragment {
    const textFilter = 'instr(body, ?) OR instr(heading, ?)';
    const matchingTags = tags.filter(({ name }) => normalizeSearchText(name).includes(term));
    if (matchingTags.length === 0) return { sql: `(${textFilter})`, values: [term, term] };

    const tagFilter = `tagIds != '[]' AND EXISTS (
        SELECT 1 FROM json_each(tagIds) WHERE value IN (SELECT value FROM json_each(?)))`;
    return {
        sql: `(${textFilter} OR ${tagFilter})`,
        values: [term, term, JSON.stringify(matchingTags.map(({ id }) => id))],
    };
}

/** Each term, and the phrase of all terms, scores 1 as the start of a word and 2 as a whole word. */
function buildScore(column: string, terms: string[]): SqlFragment {
    const phrases = [...new Set([...terms, terms.join(' ')])];
    const scores = phrases.map((phrase) => ({
        sql: `iif(instr(${column}, ?), iif(instr(${column}, ?), 2, 1), 0)`,
        values: [` ${phrase}`, ` ${phrase} `],
    }));
    return joinFragments(scores, ' + ');
}

function joinFragments(fragments: SqlFragment[], operator: string): SqlFragment {
    return {
        sql: fragments.map(({ sql }) => sql).join(operator),
        values: fragments.flatMap(({ values }) => values),
    };
}
