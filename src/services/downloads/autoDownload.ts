import type { SqlExecutor } from '@/platform/sqlite';
import { getUser } from '@/services/database/userRepository';

import type { DownloadManager } from './downloadManager';
import { listItemIdsToEvict, listItemsToDownload } from './downloadRepository';

/**
 * Evicts the copies that are no longer needed, then downloads the newest items. An item that
 * fails does not stop the others, and the next run tries it again.
 */
export async function runAutoDownload(
    executor: SqlExecutor,
    manager: DownloadManager,
    isDownloadAllowed: () => Promise<boolean>,
): Promise<void> {
    const { isAutoDownloadEnabled, autoDownloadCount } = await getUser(executor);
    for (const itemId of await listItemIdsToEvict(executor, autoDownloadCount)) {
        await manager.evictDownload(itemId);
    }
    if (!isAutoDownloadEnabled) return;

    for (const item of await listItemsToDownload(executor, autoDownloadCount)) {
        if (!(await isDownloadAllowed())) return;
        await manager.downloadItem(item, 'automatic').catch(() => undefined);
    }
}
