import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDownloadManager } from '@/hooks/useDownloadManager';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';
import type { Item } from '@/services/api/types';
import { uploadFile } from '@/services/api/uploadFile';

import { findDocumentSizeError } from '../sizeLimits';
import { getCopyPath, type QueuedUpload } from '../uploadQueue';

interface FileUpload {
    /** The fraction of the bytes that were sent, from 0 to 1. */
    sentFraction: number;
    /** The new item, once it is in the local database. */
    item: Item | undefined;
    error: Error | null;
    retryUpload: () => void;
}

/**
 * Sends `upload` while the caller is mounted, and keeps it offline. It is a query because
 * `POST /files` is idempotent: a query retries with backoff and aborts on unmount.
 */
export function useFileUpload(upload: QueuedUpload): FileUpload {
    const { fileStorage } = useAdapters();
    const { connection, syncScheduler } = useServices();
    const downloadManager = useDownloadManager();
    const isOnline = useIsOnline();
    const [sentFraction, setSentFraction] = useState(0);

    async function keepOffline(item: Item, sourceUri: string): Promise<void> {
        await downloadManager.copyUploadedFile(item, sourceUri);
        await downloadManager.downloadItem(item, 'kept');
    }

    const { data, error, refetch } = useQuery({
        // isOnline is part of the key, so that a reconnect sends the file again.
        queryKey: ['fileUpload', upload.directory, isOnline],
        async queryFn({ signal }) {
            const sizeError = findDocumentSizeError(upload);
            if (sizeError) throw sizeError;

            setSentFraction(0);
            const asset = {
                ...(await fileStorage.openFile(getCopyPath(upload))),
                name: upload.name,
            };
            const item = await uploadFile<Item>(connection, {
                path: '/files',
                asset,
                fields: { fileName: asset.name },
                signal,
                onProgress: setSentFraction,
            });
            await syncScheduler.requestSync();
            // The upload has succeeded even without a copy: opening the item then downloads one.
            await keepOffline(item, asset.uri).catch(() => undefined);
            return item;
        },
        staleTime: Infinity,
        gcTime: 0,
    });
    return { sentFraction, item: data, error, retryUpload: () => void refetch() };
}
