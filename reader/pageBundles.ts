/** Loads the output of build.ts. The PDF files are large, so the web build loads them on demand. */
import articleScript from './generated/article.json';
import epubScript from './generated/epub.json';
import styles from './generated/styles.json';
import { buildPageHtml, type PageScript } from './pageHtml';
import type { ReaderFormat } from './protocol/hostMessages';

export async function loadPageHtml(format: ReaderFormat): Promise<string> {
    return buildPageHtml(format, await loadScript(format), styles);
}

/** Returns a CMap, standard font or image decoder of pdf.js in base64, or null. */
export async function loadPdfAsset(fileName: string): Promise<string | null> {
    const assets: Record<string, string> = (await import('./generated/pdfAssets.json')).default;
    return assets[fileName] ?? null;
}

async function loadScript(format: ReaderFormat): Promise<PageScript> {
    if (format === 'pdf') return (await import('./generated/pdf.json')).default;
    return format === 'epub' ? epubScript : articleScript;
}
