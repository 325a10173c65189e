import { Image } from 'expo-image';

import { useAdapters } from '@/platform/AdaptersContext';
import type { FileStorage } from '@/platform/fileStorage';
import type { AccountServices } from '@/services/accountServices';
import { createDownloadManager, type DownloadManager } from '@/services/downloads/downloadManager';

import { useServices } from './useServices';

// All callers of one account share a manager, because it holds the locks on the account's files.
const managers = new WeakMap<AccountServices, DownloadManager>();

export function useDownloadManager(): DownloadManager {
    return getDownloadManager(useServices(), useAdapters().fileStorage);
}

function getDownloadManager(services: AccountServices, fileStorage: FileStorage): DownloadManager {
    const manager =
        managers.get(services) ??
        createDownloadManager(services, fileStorage, (url) => Image.prefetch(url, 'disk'));
    managers.set(services, manager);
    return manager;
}
