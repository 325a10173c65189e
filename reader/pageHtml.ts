import { EMBED_ORIGINS } from './protocol/embedOrigins';
import type { ReaderFormat } from './protocol/hostMessages';

export const WORKER_SOURCE_ID = 'reader-worker-source';

// An ePub or PDF can reach no server at all.
const SOURCE_DIRECTIVES: Record<ReaderFormat, string> = {
    article: `img-src blob: data: https:; media-src http: https:; frame-src ${EMBED_ORIGINS.join(' ')}`,
    epub: 'img-src blob: data:',
    pdf: 'img-src blob: data:; worker-src blob:',
};

interface PageStyles {
    fontFaces: string;
    rules: string;
}

export interface PageScript {
    source: string;
    /** The SHA-256 of `source`, in base64. */
    hash: string;
    /** The page holds it as a data block, which the browser neither hashes nor compiles. */
    workerSource?: string;
}

/** Returns the self-contained page for `format`. Its policy runs no script but its own. */
export function buildPageHtml(
    format: ReaderFormat,
    script: PageScript,
    styles: PageStyles,
): string {
    // A PDF draws its own fonts, and parsing the embedded ones would delay its first page.
    const fontFaces = format === 'pdf' ? '' : styles.fontFaces;
    // pdf.js decodes JPEG 2000 and JBIG2 images with WebAssembly.
    const wasmSource = format === 'pdf' ? " 'wasm-unsafe-eval'" : '';
    const policy = [
        "default-src 'none'; base-uri 'none'; form-action 'none'",
        `script-src 'sha256-${script.hash}'${wasmSource}`,
        "style-src 'unsafe-inline'; font-src data:",
        SOURCE_DIRECTIVES[format],
    ].join('; ');
    const workerBlock = script.workerSource
        ? `<script id="${WORKER_SOURCE_ID}" type="text/plain">${script.workerSource}</script>`
        : '';
    return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${fontFaces}${styles.rules}</style>
</head>
<body>${workerBlock}<script type="module">${script.source}</script></body>
</html>`;
}
