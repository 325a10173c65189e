import { ApiError } from '@/services/api/errors';
import { findUploadSizeError } from '@/services/api/uploadFile';

export const MAX_MARKDOWN_BYTES = 5 * 1024 ** 2;
const MARKDOWN_SUFFIX = /\.(md|markdown|txt)$/i;

/** Returns the error with which `POST /files` would refuse a file for its size, if any. */
export function findDocumentSizeError({
    name,
    size,
}: {
    name: string;
    size: number;
}): ApiError | null {
    if (MARKDOWN_SUFFIX.test(name) && size > MAX_MARKDOWN_BYTES) {
        const message = `Markdown size ${size} exceeds ${MAX_MARKDOWN_BYTES} bytes`;
        return new ApiError(413, 'markdown_too_large', message);
    }
    return findUploadSizeError(size);
}
