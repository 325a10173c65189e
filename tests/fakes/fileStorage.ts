import type { FileStorage } from '@/platform/fileStorage';

/** Keeps `files` in memory. Downloads go through `fetch`, so `mockApi` answers them. */
export function createFakeFileStorage(files = new Map<string, Buffer>()): FileStorage {
    function getFile(path: string) {
        const file = files.get(path);
        if (!file) throw new Error(`No file at path ${path}`);
        return file;
    }

    return {
        getFileSize: async (path) => files.get(path)?.length ?? null,
        readText: async (path) => getFile(path).toString(),
        readBase64: async (path, range) =>
            getFile(path).toString('base64', range?.offset, range && range.offset + range.length),
        writeFile: async (path, content) => void files.set(path, Buffer.from(content)),
        async downloadFile(url, path, headers) {
            const response = await fetch(new Request(url, { headers }));
            if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
            files.set(path, Buffer.from(await response.arrayBuffer()));
        },
        copyFile: async (sourceUri, path) => void files.set(path, getFile(sourceUri)),
        openFile: async (path) => ({ uri: path }),
        async deleteDirectory(directoryPath) {
            for (const path of files.keys()) {
                if (path.startsWith(`${directoryPath}/`)) files.delete(path);
            }
        },
    };
}
