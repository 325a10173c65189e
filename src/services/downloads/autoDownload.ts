import type { SqlExecutor } from '@/platform/sqlite';
import { getUser } from '@/services/database/userRepository';

import type { DownloadManager } from './downloadManager';
import {
    listDownloadsOfPurgedItems,
    listItemsToDownload,
    listSurplusDownloads,
} from './downloadRepository';

/**
 * Evicts the copies that are no longer needed, then downloads the newest items. An item that
 * fails does not stop the others, and the next run tries it again.
 */
export async function runAutoDownload(
    executor: SqlExecutor,
    manager: DownloadManager,
    isDownloadAllowed: () => Promise<boolean>,
): Promise<void> {
    for (const { itemId } of await listDownloadsOfPurgedItems(executor)) {
        await manager.evictDownload(itemId);
    }

    const { isAutoDownloadEnabled, autoDownloadCount } = await getUser(executor);
    if (!isAutoDownloadEnabled || !(await isDownloadAllowed())) return;

    for (const { itemId } of await listSurplusDownloads(executor, autoDownloadCount)) {
        await manager.evictDownload(itemId);
    }
    for (const item of await listItemsToDownload(executor, autoDownloadCount)) {
        if (!(await isDownloadAllowed())) return;
        await manager.downloadItem(item, 'automatic').catch(() => undefined);
    }
}
