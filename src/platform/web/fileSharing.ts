import type { FileSharing } from '../fileSharing';
import { getBlob } from './fileStorage';
import { saveFile } from './saveFile';

// Safari reads the URL only after the user allows the download.
const URL_LIFETIME_MS = 60_000;

export const fileSharing: FileSharing = {
    async shareFile(path) {
        const url = URL.createObjectURL(await getBlob(path));
        saveFile(url, path.slice(path.lastIndexOf('/') + 1));
        setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
        return 'saved';
    },
};
