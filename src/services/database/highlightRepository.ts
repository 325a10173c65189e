import type { SqlExecutor } from '@/platform/sqlite';
import type { Highlight } from '@/services/api/types';

import { selectRecords, selectCount } from './rows';

/** A highlight with the fields of its item that a card shows. */
export interface SourcedHighlight extends Highlight {
    title: string;
    author: string;
    coverUrl: string | null;
    /** Whether the item opens in the reader. */
    hasContent: boolean;
}

/** The columns of a SourcedHighlight, for a query over VISIBLE_HIGHLIGHTS. */
export const SOURCED_HIGHLIGHT_COLUMNS = `highlights.*, items.title, items.author, items.coverUrl,
    items.contentUpdatedAt IS NOT NULL AS hasContent`;

/** A FROM clause for the highlights that are not deleted and whose item is not deleted. */
export const VISIBLE_HIGHLIGHTS = `highlights JOIN items ON items.id = highlights.itemId
    AND items.deletedAt IS NULL AND highlights.deletedAt IS NULL`;

/** Returns the visible highlights among `highlightIds`, in that order. */
export function listSourcedHighlights(
    executor: SqlExecutor,
    highlightIds: string[],
): Promise<SourcedHighlight[]> {
    return selectRecords(
        executor,
        `SELECT ${SOURCED_HIGHLIGHT_COLUMNS}
         FROM json_each(?) AS requested CROSS JOIN ${VISIBLE_HIGHLIGHTS}
         WHERE highlights.id = requested.value ORDER BY requested.key`,
        [JSON.stringify(highlightIds)],
    );
}

/** Returns the undeleted highlights of `itemId` in reading order. */
export function listItemHighlights(executor: SqlExecutor, itemId: string): Promise<Highlight[]> {
    return selectRecords(
        executor,
        'SELECT * FROM highlights WHERE itemId = ? AND deletedAt IS NULL ORDER BY sortOrder, createdAt',
        [itemId],
    );
}

export function countVisibleHighlights(executor: SqlExecutor): Promise<number> {
    return selectCount(executor, `SELECT count(*) FROM ${VISIBLE_HIGHLIGHTS}`);
}

export function getMaxHighlightRowId(executor: SqlExecutor): Promise<number> {
    return selectCount(executor, 'SELECT max(rowid) FROM highlights');
}
