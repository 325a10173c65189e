/** Generates ePub and PDF files of any length, in which each sentence is unique. */
import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export const BOOK_TITLE = 'A Year at the Pond';
export const PDF_TITLE = 'Field Journal';

const OBSERVATIONS = [
    'the pond lay so still that the pines stood twice, once in the air and once in the water',
    'I hoed the beans until noon and then sat in the doorway, reading nothing at all',
    'a loon laughed from the far shore and dived before the boat could come near it',
    'the ice boomed at sunrise, as though the whole pond were stretching after a long sleep',
    'a woodchopper came by and asked whether the world could get along without books',
];

export function getSentence(day: number) {
    return `On day ${day} ${OBSERVATIONS[day % OBSERVATIONS.length]}.`;
}

/** Returns `paragraphCount` paragraphs of five sentences and about 100 words each. */
export function buildParagraphs(firstDay: number, paragraphCount: number) {
    return Array.from({ length: paragraphCount }, (_, paragraphIndex) =>
        OBSERVATIONS.map((__, index) =>
            getSentence(firstDay + paragraphIndex * OBSERVATIONS.length + index),
        ).join(' '),
    );
}

export function buildParagraphHtml(firstDay: number, paragraphCount: number) {
    return buildParagraphs(firstDay, paragraphCount)
        .map((text) => `<p>${text}</p>`)
        .join('\n');
}

/** Chapter N starts with the sentence of day 1000 × N. */
export function buildChapters(chapterCount: number, paragraphCount = 12) {
    return Array.from({ length: chapterCount }, (_, index) =>
        buildParagraphHtml(1000 * (index + 1), paragraphCount),
    );
}

function buildXhtml(body: string) {
    return `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
        <head><title>${BOOK_TITLE}</title></head><body>${body}</body></html>`;
}

/** Each of `chapters` is the markup of `chapter<N>.xhtml`, after its heading. */
export async function buildEpub(chapters: string[], binaryFiles: Record<string, Uint8Array> = {}) {
    const joinChapters = (format: (number: number) => string) =>
        chapters.map((_, index) => format(index + 1)).join('');
    const textFiles: Record<string, string> = {
        mimetype: 'application/epub+zip',
        'META-INF/container.xml': `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
            <rootfiles><rootfile full-path="book/package.opf"/></rootfiles></container>`,
        'book/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
            <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
                <dc:title>${BOOK_TITLE}</dc:title><dc:language>en</dc:language>
            </metadata>
            <manifest>
                <item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
                ${joinChapters((number) => `<item id="c${number}" href="chapter${number}.xhtml" media-type="application/xhtml+xml"/>`)}
            </manifest>
            <spine>${joinChapters((number) => `<itemref idref="c${number}"/>`)}</spine></package>`,
        'book/nav.xhtml': buildXhtml(`<nav epub:type="toc"><ol>
            ${joinChapters((number) => `<li><a href="chapter${number}.xhtml">Chapter ${number}</a></li>`)}
            </ol></nav>`),
    };
    chapters.forEach((markup, index) => {
        textFiles[`book/chapter${index + 1}.xhtml`] = buildXhtml(
            `<h1>Chapter ${index + 1}</h1>${markup}`,
        );
    });

    const writer = new ZipWriter(new Uint8ArrayWriter());
    for (const [path, text] of Object.entries(textFiles))
        await writer.add(path, new TextReader(text));
    for (const [path, bytes] of Object.entries(binaryFiles)) {
        await writer.add(`book/${path}`, new Uint8ArrayReader(bytes), { level: 0 });
    }
    return Buffer.from(await writer.close());
}

/** Page N starts with the sentence of day 100 × N. A scan has gray bars in place of text. */
export async function buildPdf(pageCount: number, { isScan = false } = {}) {
    const pdf = await PDFDocument.create();
    pdf.setTitle(PDF_TITLE);
    const font = await pdf.embedFont(StandardFonts.TimesRoman);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        const page = pdf.addPage([420, 595]);
        if (isScan) {
            for (let y = 540; y > 60; y -= 20)
                page.drawRectangle({ x: 40, y, width: 340, height: 7, color: rgb(0.7, 0.7, 0.7) });
        } else {
            const text = buildParagraphs(100 * pageNumber, 3).join('\n \n');
            page.drawText(text, { x: 40, y: 545, maxWidth: 340, size: 13, lineHeight: 18, font });
        }
    }
    return Buffer.from(await pdf.save());
}
