import articleScript from './generated/article.json';
import epubScript from './generated/epub.json';
import styles from './generated/styles.json';
import { EMBED_ORIGINS } from './protocol/embedOrigins';
import type { ReaderFormat } from './protocol/hostMessages';

// An ePub or PDF can reach no server at all.
const SOURCE_DIRECTIVES: Record<ReaderFormat, string> = {
    article: `img-src blob: data: https:; media-src http: https:; frame-src ${EMBED_ORIGINS.join(' ')}`,
    epub: 'img-src blob: data:',
    pdf: 'img-src blob: data:; worker-src blob:',
};

/** Returns the self-contained page for `format`. Its policy runs no script but its own. */
export async function loadPageHtml(format: ReaderFormat): Promise<string> {
    const script = await loadScript(format);
    // pdf.js decodes JPEG 2000 and JBIG2 images with WebAssembly.
    const wasmSource = format === 'pdf' ? " 'wasm-unsafe-eval'" : '';
    const policy = [
        "default-src 'none'; base-uri 'none'; form-action 'none'",
        `script-src 'sha256-${script.hash}'${wasmSource}`,
        "style-src 'unsafe-inline'; font-src data:",
        SOURCE_DIRECTIVES[format],
    ].join('; ');
    return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styles.source}</style>
</head>
<body><script>${script.source}</script></body>
</html>`;
}

/** Returns a CMap, standard font or image decoder of pdf.js in base64, or null. */
export async function loadPdfAsset(fileName: string): Promise<string | null> {
    const assets: Record<string, string> = (await import('./generated/pdfAssets.json')).default;
    return assets[fileName] ?? null;
}

/** The PDF script is several megabytes, so the web build loads it only on demand. */
async function loadScript(format: ReaderFormat): Promise<{ source: string; hash: string }> {
    if (format === 'pdf') return (await import('./generated/pdf.json')).default;
    return format === 'epub' ? epubScript : articleScript;
}
