import type { FileSharing } from '@/platform/fileSharing';

export function createFakeFileSharing(): FileSharing {
    return {};
}
