import {
    getDocument,
    GlobalWorkerOptions,
    PDFDataRangeTransport,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { workerPort } from './workerPort';
import { MAX_CHUNK_SIZE, readFileRange, requestResource } from '../page/bridge';

class HostRangeTransport extends PDFDataRangeTransport {
    override requestDataRange(start: number, end: number): void {
        void readFileRange(start, end).then((bytes) => this.onDataRange(start, bytes));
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
        range: new HostRangeTransport(fileSize, null),
        rangeChunkSize: MAX_CHUNK_SIZE,
        disableAutoFetch: true,
        disableStream: true,
        BinaryDataFactory: HostBinaryDataFactory,
        useSystemFonts: false,
    }).promise;
}
