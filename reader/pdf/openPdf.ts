import {
    getDocument,
    GlobalWorkerOptions,
    PDFDataRangeTransport,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { readFileRange, requestResource, sendMessage } from '../page/bridge';

/** The bundle of worker.ts, which build.ts defines. */
declare const PDF_WORKER_SOURCE: string;

class HostRangeTransport extends PDFDataRangeTransport {
    override requestDataRange(start: number, end: number): void {
        readFileRange(start, end).then(
            (bytes) => this.onDataRange(start, bytes),
            () => sendMessage({ type: 'failed' }),
        );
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
    const workerScript = new Blob([PDF_WORKER_SOURCE], { type: 'text/javascript' });
    GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerScript));
    return getDocument({
        range: new HostRangeTransport(fileSize, null),
        disableAutoFetch: true,
        disableStream: true,
        BinaryDataFactory: HostBinaryDataFactory,
        useSystemFonts: false,
    }).promise;
}
