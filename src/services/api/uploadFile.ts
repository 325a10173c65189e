import type { DocumentPickerAsset } from 'expo-document-picker';

import { type ApiConnection, getAuthorizationHeaders } from './client';
import { ApiError, NetworkError, parseApiError } from './errors';
import type { paths } from './schema';

export const MAX_UPLOAD_BYTES = 100 * 1024 ** 2;

interface Upload {
    path: keyof paths;
    asset: Omit<DocumentPickerAsset, 'lastModified'>;
    fields?: Record<string, string>;
    /** Receives the fraction of the bytes that were sent, from 0 to 1. */
    onProgress?: (fraction: number) => void;
    /** Aborting it ends the upload with a NetworkError. */
    signal?: AbortSignal;
}

export function findUploadSizeError(size: number): ApiError | null {
    if (size <= MAX_UPLOAD_BYTES) return null;
    return new ApiError(413, 'too_large', `File size ${size} exceeds ${MAX_UPLOAD_BYTES} bytes`);
}

/** Posts `asset` as the multipart field `file`. Unlike fetch, XMLHttpRequest reports progress. */
export async function uploadFile<Body>(connection: ApiConnection, upload: Upload): Promise<Body> {
    const sizeError = findUploadSizeError(upload.asset.size ?? 0);
    if (sizeError) throw sizeError;

    const url = connection.apiUrl + upload.path;
    const request = new XMLHttpRequest();
    await new Promise((resolve, reject) => {
        request.open('POST', url);
        for (const [name, value] of Object.entries(getAuthorizationHeaders(connection))) {
            request.setRequestHeader(name, value);
        }
        request.upload.onprogress = (event) => upload.onProgress?.(event.loaded / event.total);
        request.onload = resolve;
        request.onerror = request.ontimeout = request.onabort = () => reject(new NetworkError(url));
        upload.signal?.addEventListener('abort', () => request.abort());
        request.send(createFormData(upload));
    });
    if (request.status >= 300) {
        throw parseApiError(request.status, request.responseText);
    }
    return JSON.parse(request.responseText) as Body;
}

function createFormData({ asset, fields = {} }: Upload): FormData {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        formData.append(name, value);
    }
    // React Native streams a part with a `uri` from disk. Only browsers provide `asset.file`.
    const type = asset.mimeType ?? 'application/octet-stream';
    const nativePart = { uri: asset.uri, name: asset.name, type } as unknown as Blob;
    formData.append('file', asset.file ?? nativePart);
    return formData;
}
