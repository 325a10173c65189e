import {
    getDocument,
    GlobalWorkerOptions,
    PDFDataRangeTransport,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { workerPort } from './workerPort';
import { MAX_CHUNK_SIZE, readFileRange, requestResource } from '../page/bridge';

class HostRangeTransport extends PDFDataRangeTransport {
    private readonly prefetchedRanges = new Map<string, Promise<Uint8Array>>();

    /** pdf.js begins with the first and last chunks, so they are read while its worker starts. */
    constructor(fileSize: number) {
        super(fileSize, null);
        const lastChunkStart =
            Math.floor(Math.max(0, fileSize - 1) / MAX_CHUNK_SIZE) * MAX_CHUNK_SIZE;
        for (const start of new Set([0, lastChunkStart])) {
            const end = Math.min(start + MAX_CHUNK_SIZE, fileSize);
            this.prefetchedRanges.set(`${start}-${end}`, readFileRange(start, end));
        }
    }

    override requestDataRange(start: number, end: number): void {
        const key = `${start}-${end}`;
        const range = this.prefetchedRanges.get(key) ?? readFileRange(start, end);
        this.prefetchedRanges.delete(key);
        void range.then((bytes) => this.onDataRange(start, bytes));
    }
}

/** Loads CMaps, standard fonts and image decoders from the app's bundle, so that they work offline. */
class HostBinaryDataFactory {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
        return requestResource({ kind: 'pdfAsset', fileName: filename });
    }
}

/** Opens the app's file, reading only the byte ranges that the shown pages need. */
export function openPdf(fileSize: number): Promise<PDFDocumentProxy> {
    GlobalWorkerOptions.workerPort = workerPort;
    return getDocument({
        range: new HostRangeTransport(fileSize),
        rangeChunkSize: MAX_CHUNK_SIZE,
        disableAutoFetch: true,
        disableStream: true,
        BinaryDataFactory: HostBinaryDataFactory,
        useSystemFonts: false,
    }).promise;
}
