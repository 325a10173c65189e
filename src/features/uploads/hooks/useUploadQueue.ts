import { useMutation, useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';

import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';

import { dequeueUpload, enqueueUpload, listQueuedUploads, type QueuedUpload } from '../uploadQueue';

export interface UploadQueue {
    /** The first one is being uploaded. */
    uploads: QueuedUpload[];
    pickFiles: () => void;
    removeUpload: (upload: QueuedUpload) => void;
}

export function useUploadQueue(): UploadQueue {
    const { fileStorage } = useAdapters();
    const userId = useServices().initialUser.id;
    const { data: uploads = [], refetch } = useQuery({
        queryKey: ['uploadQueue', userId],
        queryFn: () => listQueuedUploads(userId),
    });
    const mutationOptions = { onSettled: () => refetch(), meta: { shouldShowErrorToast: true } };
    const { mutate: pickFiles } = useMutation({
        ...mutationOptions,
        async mutationFn() {
            // There is no type filter, because providers often report ePub and Markdown as binary.
            const { assets } = await getDocumentAsync({ multiple: true, base64: false });
            for (const asset of assets ?? []) await enqueueUpload(fileStorage, userId, asset);
        },
    });
    const { mutate: removeUpload } = useMutation({
        ...mutationOptions,
        mutationFn: (upload: QueuedUpload) => dequeueUpload(fileStorage, userId, upload),
    });
    return { uploads, pickFiles, removeUpload };
}
