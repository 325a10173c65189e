import { Semaphore } from 'async-mutex';

import type { FileStorage } from '@/platform/fileStorage';
import { ApiError } from '@/services/api/errors';
import type { Item } from '@/services/api/types';

import { deleteDownload, type Download, findDownload, saveDownload } from './downloadRepository';
import {
    createItemFiles,
    type DownloadServices,
    type ItemContent,
    type ItemFiles,
} from './itemFiles';
import { createKeyedMutex } from './keyedMutex';

export type { ItemContent };

const MAX_PARALLEL_IMAGE_COUNT = 4;

type Retention = Exclude<Download['retention'], 'removed'>;

/** Keeps the stored files of items and the `downloads` table in agreement. */
export interface DownloadManager extends Pick<ItemFiles, 'loadImage' | 'copyUploadedFile'> {
    /** Resolves when the text and file are stored and kept. The images follow in the background. */
    openContent(item: Item): Promise<ItemContent>;
    /** Resolves when everything is stored and `downloadedAt` is set. */
    downloadItem(item: Item, retention: Retention): Promise<void>;
    /** Deletes the copy, and excludes the item from auto-download. */
    removeDownload(itemId: string): Promise<void>;
    /** Deletes the copy and its row. */
    evictDownload(itemId: string): Promise<void>;
}

export function createDownloadManager(
    services: DownloadServices,
    fileStorage: FileStorage,
    prefetchCover: (url: string) => Promise<unknown>,
): DownloadManager {
    const { store, connection } = services;
    const files = createItemFiles(services, fileStorage);
    const runExclusive = createKeyedMutex();
    const imageSemaphore = new Semaphore(MAX_PARALLEL_IMAGE_COUNT);

    function emitChange(): void {
        store.emitEvent({ changedTables: new Set(['downloads']), hasNewChanges: false });
    }

    async function storeContent(item: Item, retention: Retention): Promise<ItemContent> {
        const download = await findDownload(store.database, item.id);
        const isCurrent = download?.contentUpdatedAt === item.contentUpdatedAt;
        const storedContent = isCurrent ? await files.readContent(item) : null;
        const content = storedContent ?? (await files.fetchContent(item));
        await saveDownload(store.database, {
            itemId: item.id,
            retention: download?.retention === 'kept' ? 'kept' : retention,
            contentUpdatedAt: item.contentUpdatedAt,
            downloadedAt: storedContent && download ? download.downloadedAt : null,
        });
        return content;
    }

    async function markDownloaded(item: Item): Promise<void> {
        const download = await findDownload(store.database, item.id);
        // The copy may have been removed or replaced while its images were downloading.
        if (download?.contentUpdatedAt !== item.contentUpdatedAt) return;
        const downloadedAt = download.downloadedAt ?? store.getCurrentTime().toISOString();
        await saveDownload(store.database, { ...download, downloadedAt });
    }

    async function storeImage(itemId: string, imageUrl: string): Promise<void> {
        try {
            await imageSemaphore.runExclusive(() => files.loadImage(itemId, imageUrl));
        } catch (error) {
            // Status 404 is permanent, so the copy is complete without that image.
            if (!(error instanceof ApiError && error.status === 404)) throw error;
        }
    }

    async function storeImages(item: Item, { imageUrls }: ItemContent): Promise<void> {
        try {
            await Promise.all(imageUrls.map((imageUrl) => storeImage(item.id, imageUrl)));
            if (item.coverUrl) await prefetchCover(connection.apiUrl + item.coverUrl);
            await runExclusive(item.id, () => markDownloaded(item));
        } finally {
            emitChange();
        }
    }

    function deleteCopy(itemId: string, updateTable: () => Promise<void>): Promise<void> {
        return runExclusive(itemId, async () => {
            await updateTable();
            emitChange();
            await files.deleteFiles(itemId);
        });
    }

    return {
        loadImage: files.loadImage,
        copyUploadedFile: files.copyUploadedFile,
        async openContent(item) {
            try {
                const content = await runExclusive(item.id, () => storeContent(item, 'kept'));
                // After a failure downloadedAt stays null, and the next opening tries again.
                storeImages(item, content).catch(() => undefined);
                return content;
            } catch (error) {
                const outdatedContent = await files.readContent(item);
                if (outdatedContent) return outdatedContent;
                throw error;
            }
        },
        async downloadItem(item, retention) {
            const content = await runExclusive(item.id, () => storeContent(item, retention));
            await storeImages(item, content);
        },
        removeDownload: (itemId) =>
            deleteCopy(itemId, () =>
                saveDownload(store.database, {
                    itemId,
                    retention: 'removed',
                    contentUpdatedAt: null,
                    downloadedAt: null,
                }),
            ),
        evictDownload: (itemId) => deleteCopy(itemId, () => deleteDownload(store.database, itemId)),
    };
}
