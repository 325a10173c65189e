import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';
import { getFile } from './fileStorage';

export const fileSharing: FileSharing = {
    async shareFile(path, mimeType) {
        await shareAsync(getFile(path).uri, { mimeType });
        return 'presented';
    },
};
