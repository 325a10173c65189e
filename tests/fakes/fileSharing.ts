import type { FileSharing } from '@/platform/fileSharing';

export function createFakeFileSharing(): jest.Mocked<FileSharing> {
    return { shareFile: jest.fn().mockResolvedValue('presented') };
}
