import type { FileStorage } from '@/platform/fileStorage';

export function createFakeFileStorage(): FileStorage {
    return { deleteDirectory: async () => {} };
}
