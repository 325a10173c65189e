import { useQuery } from '@tanstack/react-query';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';

import { useDownloadManager } from '@/hooks/useDownloadManager';
import { useServices } from '@/hooks/useServices';
import type { Item } from '@/services/api/types';
import { uploadFile } from '@/services/api/uploadFile';

interface FileUpload {
    /** The fraction of the bytes that were sent, from 0 to 1. */
    sentFraction: number;
    /** The new item, once it is in the local database. */
    item: Item | undefined;
    error: Error | null;
    retryUpload: () => void;
}

/**
 * Uploads `asset` while the caller is mounted, and keeps it offline. It is a query because
 * `POST /files` is idempotent: a query retries with backoff and aborts on unmount.
 */
export function useFileUpload(asset: DocumentPickerAsset): FileUpload {
    const { connection, syncScheduler } = useServices();
    const downloadManager = useDownloadManager();
    const [sentFraction, setSentFraction] = useState(0);

    async function keepOffline(item: Item): Promise<void> {
        await downloadManager.copyUploadedFile(item, asset.uri);
        await downloadManager.downloadItem(item, 'kept');
    }

    const { data, error, refetch } = useQuery({
        queryKey: ['fileUpload', asset.uri],
        async queryFn({ signal }) {
            setSentFraction(0);
            const item = await uploadFile<Item>(connection, {
                path: '/files',
                asset,
                fields: { fileName: asset.name },
                signal,
                onProgress: setSentFraction,
            });
            await syncScheduler.requestSync();
            // The upload has succeeded even without a copy: opening the item then downloads one.
            await keepOffline(item).catch(() => undefined);
            return item;
        },
        staleTime: Infinity,
        gcTime: 0,
    });
    return { sentFraction, item: data, error, retryUpload: () => void refetch() };
}
