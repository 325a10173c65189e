import type { FileStorage } from '../fileStorage';

export const fileStorage: FileStorage = { deleteDirectory: async () => {} };
