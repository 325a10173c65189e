import type { FileStorage } from '../fileStorage';

/** Files in Cache Storage, whose writes are atomic. Each directory is one cache. */
export const fileStorage: FileStorage = {
    getFileSize: async (path) => (await findBlob(path))?.size ?? null,
    readText: async (path) => (await getBlob(path)).text(),
    async readBase64(path, range) {
        const blob = await getBlob(path);
        return encodeBase64(range ? blob.slice(range.offset, range.offset + range.length) : blob);
    },
    writeFile: (path, content) => storeResponse(path, new Response(content)),
    downloadFile: async (url, path, headers) => storeResponse(path, await fetch(url, { headers })),
    copyFile: async (sourceUri, path) => storeResponse(path, await fetch(sourceUri)),
    async openFile(path) {
        const file = new File([await getBlob(path)], path);
        return { uri: URL.createObjectURL(file), file };
    },
    async deleteDirectory(path) {
        const cacheNames = (await caches.keys()).filter((name) => name.startsWith(`${path}/`));
        await Promise.all(cacheNames.map((name) => caches.delete(name)));
    },
};

function getCacheName(path: string): string {
    return path.slice(0, path.lastIndexOf('/') + 1);
}

async function storeResponse(path: string, response: Response): Promise<void> {
    if (!response.ok) throw new Error(`${response.url} returned status ${response.status}`);
    const cache = await caches.open(getCacheName(path));
    await cache.put(`/${path}`, response);
}

async function findBlob(path: string): Promise<Blob | undefined> {
    const options = { cacheName: getCacheName(path), ignoreVary: true };
    return (await caches.match(`/${path}`, options))?.blob();
}

export async function getBlob(path: string): Promise<Blob> {
    const blob = await findBlob(path);
    if (!blob) throw new Error(`No file at path ${path}`);
    return blob;
}

async function encodeBase64(blob: Blob): Promise<string> {
    const reader = new FileReader();
    await new Promise((resolve, reject) => {
        reader.onload = resolve;
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
    return String(reader.result).split(';base64,')[1] ?? '';
}
