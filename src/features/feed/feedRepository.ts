import type { SqlExecutor } from '@/platform/sqlite';
import {
    SOURCED_HIGHLIGHT_COLUMNS,
    type SourcedHighlight,
    VISIBLE_HIGHLIGHTS,
} from '@/services/database/highlightRepository';
import { selectRecords } from '@/services/database/rows';
import { hashText } from '@/utils/hashText';

const HASH_PRIME = 2 ** 31 - 1;

export async function hasMultipleHighlights(executor: SqlExecutor): Promise<boolean> {
    const rows = await executor.selectRows(`SELECT 1 FROM ${VISIBLE_HIGHLIGHTS} LIMIT 2`);
    return rows.length > 1;
}

/** Returns the visible highlights among `rowIds`, in that order. */
export function listHighlightsByRowId(
    executor: SqlExecutor,
    rowIds: number[],
): Promise<SourcedHighlight[]> {
    return selectRecords(
        executor,
        `SELECT ${SOURCED_HIGHLIGHT_COLUMNS}
         FROM json_each(?) AS requested CROSS JOIN ${VISIBLE_HIGHLIGHTS}
         WHERE highlights.rowid = requested.value ORDER BY requested.key`,
        [JSON.stringify(rowIds)],
    );
}

export interface CandidateFilter {
    isFavorite?: true;
    createdBefore?: Date;
}

/** Returns the id of the visible highlight in `filter` with the lowest hash of `seed` and id. */
export async function findLowestHashId(
    executor: SqlExecutor,
    seed: string,
    { isFavorite, createdBefore }: CandidateFilter,
): Promise<string | undefined> {
    // SQLite has no hash function, so this is (multiplier * x + increment) % HASH_PRIME, where x is
    // the last 28 bits of the UUID, which ->> parses as a JSON5 hexadecimal number.
    const multiplier = hashText(`${seed}:multiplier`);
    const increment = hashText(`${seed}:increment`);
    const idBits = `(('0x' || substr(highlights.id, -7)) ->> '$')`;
    const [row] = await executor.selectRows<{ id: string }>(
        `SELECT highlights.id FROM ${VISIBLE_HIGHLIGHTS}
         ${isFavorite ? 'AND highlights.isFavorite' : ''}
         ${createdBefore ? 'AND highlights.createdAt < ?' : ''}
         ORDER BY (${multiplier} * ${idBits} + ${increment}) % ${HASH_PRIME}, highlights.id LIMIT 1`,
        createdBefore ? [createdBefore.toISOString()] : [],
    );
    return row?.id;
}
