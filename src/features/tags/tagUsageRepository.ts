import type { SqlExecutor } from '@/platform/sqlite';
import type { Tag } from '@/services/api/types';
import {
    SOURCED_HIGHLIGHT_COLUMNS,
    type SourcedHighlight,
    VISIBLE_HIGHLIGHTS,
} from '@/services/database/highlightRepository';
import { type ItemSummary, selectItemSummaries } from '@/services/database/itemRepository';
import type { Page } from '@/services/database/page';
import { selectRecords } from '@/services/database/rows';

export interface TagUsage extends Pick<Tag, 'id' | 'name'> {
    itemCount: number;
    highlightCount: number;
}

/** Returns every undeleted tag by name, with the number of visible records that have it. */
export function listTagUsages(executor: SqlExecutor): Promise<TagUsage[]> {
    return executor.selectRows(
        `WITH itemCounts AS (
            SELECT value AS id, count(*) AS itemCount FROM items, json_each(items.tagIds)
            WHERE deletedAt IS NULL AND tagIds != '[]' GROUP BY value
        ), highlightCounts AS (
            SELECT value AS id, count(*) AS highlightCount
            FROM ${VISIBLE_HIGHLIGHTS}, json_each(highlights.tagIds)
            WHERE highlights.tagIds != '[]' GROUP BY value
        )
        SELECT id, name, ifnull(itemCount, 0) AS itemCount, ifnull(highlightCount, 0) AS highlightCount
        FROM tags LEFT JOIN itemCounts USING (id) LEFT JOIN highlightCounts USING (id)
        WHERE deletedAt IS NULL ORDER BY name COLLATE NOCASE`,
    );
}

export function listTaggedItems(
    executor: SqlExecutor,
    tagId: string,
    { limit, offset }: Page,
): Promise<ItemSummary[]> {
    return selectItemSummaries(
        executor,
        `FROM items WHERE deletedAt IS NULL AND instr(tagIds, ?)
        ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?`,
        [tagId, limit, offset],
    );
}

export function listTaggedHighlights(
    executor: SqlExecutor,
    tagId: string,
    { limit, offset }: Page,
): Promise<SourcedHighlight[]> {
    // The comparison with '[]' lets SQLite use the partial index taggedHighlights.
    return selectRecords(
        executor,
        `SELECT ${SOURCED_HIGHLIGHT_COLUMNS} FROM ${VISIBLE_HIGHLIGHTS}
        WHERE highlights.tagIds != '[]' AND instr(highlights.tagIds, ?)
        ORDER BY highlights.createdAt DESC, highlights.id LIMIT ? OFFSET ?`,
        [tagId, limit, offset],
    );
}
