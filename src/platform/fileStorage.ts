import type { DocumentPickerAsset } from 'expo-document-picker';

export interface ByteRange {
    offset: number;
    length: number;
}

/** Files that outlive a restart. A `path` is relative; writing creates its directories. */
export interface FileStorage {
    /** Returns the size in bytes, or null if there is no file at `path`. */
    getFileSize(path: string): Promise<number | null>;
    readText(path: string): Promise<string>;
    /** Reads the whole file, or only `range`, which may extend past the end. */
    readBase64(path: string, range?: ByteRange): Promise<string>;
    writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
    /** Streams `url` to `path`. A failure leaves no partial file at `path`. */
    downloadFile(url: string, path: string, headers?: Record<string, string>): Promise<void>;
    /** Copies the file at `sourceUri`, as returned by the document picker, to `path`. */
    copyFile(sourceUri: string, path: string): Promise<void>;
    /** Returns the file at `path` in the form in which the document picker returns one. */
    openFile(path: string): Promise<Pick<DocumentPickerAsset, 'uri' | 'file'>>;
    /** Deletes `path` and everything below it, if it exists. */
    deleteDirectory(path: string): Promise<void>;
}
