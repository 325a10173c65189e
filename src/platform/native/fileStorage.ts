import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import type { FileStorage } from '../fileStorage';

export const fileStorage: FileStorage = {
    async getFileSize(path) {
        const file = getFile(path);
        return file.exists ? file.size : null;
    },
    readText: (path) => getFile(path).text(),
    // Only this function encodes a byte range natively; File.slice reads the whole file.
    readBase64: (path, range) =>
        readAsStringAsync(getFile(path).uri, {
            encoding: 'base64',
            ...(range && { position: range.offset, length: range.length }),
        }),
    writeFile: async (path, content) => prepareFile(path).write(content),
    async downloadFile(url, path, headers) {
        // Android streams into the destination, and leaves it incomplete after a failure.
        const partialFile = prepareFile(`${path}.partial`);
        await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
        await partialFile.move(getFile(path), { overwrite: true });
    },
    copyFile: (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
    openFile: async (path) => ({ uri: getFile(path).uri }),
    async deleteDirectory(path) {
        const directory = new Directory(Paths.document, path);
        if (directory.exists) directory.delete();
    },
};

export function getFile(path: string): File {
    return new File(Paths.document, path);
}

/** Returns the file at `path` after creating its directory. */
function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}
