// This entry point has no codec of its own, and uses the engine's DecompressionStream.
import { BlobWriter, configure, Reader, ZipReader } from '@zip.js/zip.js/lib/zip-core-custom.js';

import { readFileRange } from '../page/bridge';

export interface Archive {
    /** Returns the uncompressed size of the file at `path`, or 0 if there is none. */
    getFileSize(path: string): number;
    readBlob(path: string): Promise<Blob>;
    readText(path: string): Promise<string>;
}

/** Reads only the requested ranges, so that a large book opens as fast as a small one. */
class HostFileReader extends Reader<number> {
    constructor(fileSize: number) {
        super(fileSize);
        this.size = fileSize;
    }

    override readUint8Array(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
        return readFileRange(offset, Math.min(this.size, offset + length));
    }
}

export async function openArchive(fileSize: number): Promise<Archive> {
    configure({ useWebWorkers: false });
    const entries = await new ZipReader(new HostFileReader(fileSize)).getEntries();
    const entriesByPath = new Map(entries.map((entry) => [entry.filename, entry]));

    async function readBlob(path: string): Promise<Blob> {
        const entry = entriesByPath.get(path);
        if (!entry || entry.directory) throw new Error(`archive has no file at path ${path}`);
        return entry.getData(new BlobWriter());
    }

    return {
        getFileSize: (path) => entriesByPath.get(path)?.uncompressedSize ?? 0,
        readBlob,
        readText: async (path) => (await readBlob(path)).text(),
    };
}
