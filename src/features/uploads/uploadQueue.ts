/** The files that wait to be uploaded. Each has a copy, because a picked file is temporary. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { FileStorage } from '@/platform/fileStorage';

import { findDocumentSizeError } from './sizeLimits';

export interface QueuedUpload {
    name: string;
    size: number;
    /** The FileStorage directory of the copy. */
    directory: string;
}

const queueMutex = new Mutex();
const getStorageKey = (userId: string): string => `uploadQueue:${userId}`;

export const getCopyPath = ({ directory }: QueuedUpload): string => `${directory}/file`;

export async function listQueuedUploads(userId: string): Promise<QueuedUpload[]> {
    const json = await AsyncStorage.getItem(getStorageKey(userId));
    return json ? (JSON.parse(json) as QueuedUpload[]) : [];
}

export async function enqueueUpload(
    fileStorage: FileStorage,
    userId: string,
    { uri, name, size = 0 }: DocumentPickerAsset,
): Promise<void> {
    const upload = { name, size, directory: `${userId}/uploads/${randomUUID()}` };
    // A file over the limit is queued only to show its error.
    if (!findDocumentSizeError(upload)) await fileStorage.copyFile(uri, getCopyPath(upload));
    await updateQueue(userId, (uploads) => [...uploads, upload]);
}

export async function dequeueUpload(
    fileStorage: FileStorage,
    userId: string,
    { directory }: QueuedUpload,
): Promise<void> {
    await updateQueue(userId, (uploads) =>
        uploads.filter((upload) => upload.directory !== directory),
    );
    await fileStorage.deleteDirectory(directory);
}

function updateQueue(
    userId: string,
    updateUploads: (uploads: QueuedUpload[]) => QueuedUpload[],
): Promise<void> {
    return queueMutex.runExclusive(async () => {
        const uploads = updateUploads(await listQueuedUploads(userId));
        await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(uploads));
    });
}
