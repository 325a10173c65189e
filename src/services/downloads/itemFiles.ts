import type { FileStorage } from '@/platform/fileStorage';
import type { AccountServices } from '@/services/accountServices';
import { getAuthorizationHeaders, readData, sendRequest } from '@/services/api/client';
import { NetworkError } from '@/services/api/errors';
import type { Item, Schemas } from '@/services/api/types';

import { createKeyedMutex } from './keyedMutex';

export type DownloadServices = Pick<
    AccountServices,
    'api' | 'connection' | 'initialUser' | 'store'
>;

type ContentResponse = Schemas['ItemContentResponse'];

export interface ItemContent extends ContentResponse {
    /** The FileStorage path of the ePub or PDF file. */
    filePath: string | null;
}

/** Moves the content of items between the server and `<userId>/items/<itemId>/`. */
export interface ItemFiles {
    /** Returns null if the text or the file is not stored. */
    readContent(item: Item): Promise<ItemContent | null>;
    /** Stores the text and the file, but not the images. */
    fetchContent(item: Item): Promise<ItemContent>;
    /** Returns the FileStorage path of one of an item's `imageUrls`, fetching it if absent. */
    loadImage(itemId: string, imageUrl: string): Promise<string>;
    copyUploadedFile(item: Item, sourceUri: string): Promise<void>;
    deleteFiles(itemId: string): Promise<void>;
}

export function createItemFiles(
    { api, connection, initialUser }: DownloadServices,
    fileStorage: FileStorage,
): ItemFiles {
    const runExclusive = createKeyedMutex();
    const getDirectory = (itemId: string): string => `${initialUser.id}/items/${itemId}`;
    const getTextPath = (item: Item): string => `${getDirectory(item.id)}/content.json`;

    function getFilePath({ id, fileFormat }: Item): string | null {
        const hasFile = fileFormat === 'epub' || fileFormat === 'pdf';
        return hasFile ? `${getDirectory(id)}/file.${fileFormat}` : null;
    }

    async function findMissingFilePath(item: Item): Promise<string | null> {
        const path = getFilePath(item);
        return path && (await fileStorage.getFileSize(path)) !== item.fileSize ? path : null;
    }

    async function fetchFile(item: Item, path: string): Promise<void> {
        const url = `${connection.apiUrl}/items/${item.id}/file`;
        try {
            await fileStorage.downloadFile(url, path, getAuthorizationHeaders(connection));
        } catch (error) {
            throw new NetworkError(url, error);
        }
    }

    return {
        async readContent(item) {
            const hasText = (await fileStorage.getFileSize(getTextPath(item))) !== null;
            if (!hasText || (await findMissingFilePath(item))) return null;
            const text = await fileStorage.readText(getTextPath(item));
            return { ...(JSON.parse(text) as ContentResponse), filePath: getFilePath(item) };
        },
        async fetchContent(item) {
            const params = { path: { id: item.id } };
            const response = await readData(api.GET('/items/{id}/content', { params }));
            const filePath = await findMissingFilePath(item);
            if (filePath) await fetchFile(item, filePath);
            await fileStorage.writeFile(getTextPath(item), JSON.stringify(response));
            return { ...response, filePath: getFilePath(item) };
        },
        loadImage(itemId, imageUrl) {
            const path = getDirectory(itemId) + imageUrl.slice(imageUrl.lastIndexOf('/'));
            return runExclusive(path, async () => {
                if ((await fileStorage.getFileSize(path)) === null) {
                    await fileStorage.writeFile(
                        path,
                        await fetchImage(connection.apiUrl + imageUrl),
                    );
                }
                return path;
            });
        },
        async copyUploadedFile(item, sourceUri) {
            const path = getFilePath(item);
            if (path) await fileStorage.copyFile(sourceUri, path);
        },
        deleteFiles: (itemId) => fileStorage.deleteDirectory(getDirectory(itemId)),
    };
}

async function fetchImage(url: string): Promise<Uint8Array<ArrayBuffer>> {
    const response = await sendRequest(new Request(url));
    const bytes = new Uint8Array(await response.arrayBuffer());
    // When the connection fails during the body, Android's fetch resolves to the bytes it has.
    if (bytes.length < Number(response.headers.get('Content-Length'))) throw new NetworkError(url);
    return bytes;
}
