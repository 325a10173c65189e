import type { SqlExecutor } from '@/platform/sqlite';
import type { Item } from '@/services/api/types';
import { IS_IN_PROGRESS } from '@/services/database/itemRepository';
import { selectRecords } from '@/services/database/rows';

export interface Download {
    itemId: string;
    /**
     * `automatic` copies can be evicted. `kept` ones were opened, uploaded or downloaded by hand.
     * `removed` marks a copy that the user removed, so that auto-download does not restore it.
     */
    retention: 'automatic' | 'kept' | 'removed';
    /** The version of the stored text, or null if none is stored. */
    contentUpdatedAt: string | null;
    /** Null until the text, the file and all images are stored. */
    downloadedAt: string | null;
}

/** The ids of the newest items that auto-download covers. Its parameter is their number. */
const NEWEST_ITEM_IDS = `SELECT id FROM items
    WHERE deletedAt IS NULL AND type IN ('article', 'newsletter', 'video', 'podcast')
        AND status = 'ready' AND contentUpdatedAt IS NOT NULL
    ORDER BY createdAt DESC, id DESC LIMIT ?`;

export async function findDownload(
    executor: SqlExecutor,
    itemId: string,
): Promise<Download | null> {
    const sql = 'SELECT * FROM downloads WHERE itemId = ?';
    const [download] = await executor.selectRows<Download>(sql, [itemId]);
    return download ?? null;
}

export async function saveDownload(executor: SqlExecutor, download: Download): Promise<void> {
    await executor.runStatement(
        'REPLACE INTO downloads (itemId, retention, contentUpdatedAt, downloadedAt) VALUES (?, ?, ?, ?)',
        [download.itemId, download.retention, download.contentUpdatedAt, download.downloadedAt],
    );
}

export async function deleteDownload(executor: SqlExecutor, itemId: string): Promise<void> {
    await executor.runStatement('DELETE FROM downloads WHERE itemId = ?', [itemId]);
}

/** Returns those of the newest `itemCount` items whose copy is absent, incomplete or outdated. */
export function listItemsToDownload(executor: SqlExecutor, itemCount: number): Promise<Item[]> {
    return selectRecords(
        executor,
        `SELECT items.* FROM items LEFT JOIN downloads ON downloads.itemId = items.id
        WHERE items.id IN (${NEWEST_ITEM_IDS}) AND retention IS NOT 'removed'
            AND (downloadedAt IS NULL OR downloads.contentUpdatedAt != items.contentUpdatedAt)
        ORDER BY items.createdAt DESC`,
        [itemCount],
    );
}

/** Returns the automatic copies of idle items that are not among the newest `itemCount`. */
export function listSurplusDownloads(
    executor: SqlExecutor,
    itemCount: number,
): Promise<Download[]> {
    return executor.selectRows(
        `SELECT downloads.* FROM downloads CROSS JOIN items ON items.id = downloads.itemId
        WHERE retention = 'automatic' AND NOT (${IS_IN_PROGRESS})
            AND itemId NOT IN (${NEWEST_ITEM_IDS})`,
        [itemCount],
    );
}

export function listDownloadsOfPurgedItems(executor: SqlExecutor): Promise<Download[]> {
    return executor.selectRows(
        'SELECT * FROM downloads WHERE itemId NOT IN (SELECT id FROM items)',
    );
}
