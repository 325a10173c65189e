import { EpubCFI } from '@likecoin/epub-ts';

import type { Archive } from './archive';
import { readDocument, type SpineItem } from './publication';
import { readPublisherStyles } from './publisherStyles';
import { resolveHref } from './resolveHref';
import { convertSpanToRange, createTextIndex, getOffset } from '../anchoring/textIndex';
import { createElement } from '../page/dom';
import { createImageUrl } from '../page/imageUrl';
import { createProseElement } from '../page/sanitize';

/** A spine item that is ready to insert: sanitized, styled, and with its images decoded. */
export interface Chapter extends SpineItem {
    element: HTMLElement;
    convertOffsetToCfi(offset: number): string;
    convertCfiToOffset(cfi: string): number;
}

export function getBody(source: Document): Element {
    return source.querySelector('body') ?? source.documentElement;
}

export async function loadChapter(archive: Archive, item: SpineItem): Promise<Chapter> {
    // A CFI describes the publisher's markup, so it is computed on `source`, which has no marks.
    const source = await readDocument(archive, item.path);
    const sourceIndex = createTextIndex(getBody(source));

    const element = createProseElement(copyBody(source));
    element.dataset.cfiBase = item.cfiBase;
    element.querySelectorAll('iframe, audio, video').forEach((embed) => embed.remove());
    const scopeSelector = `[data-cfi-base="${CSS.escape(item.cfiBase)}"]`;
    const [styles] = await Promise.all([
        readPublisherStyles(archive, source, item.path, scopeSelector),
        ...Array.from(element.querySelectorAll('img'), (image) =>
            decodeImage(archive, image, item.path),
        ),
    ]);
    element.append(createElement('style', {}, styles));

    return {
        ...item,
        element,
        convertOffsetToCfi(offset) {
            const range = convertSpanToRange(sourceIndex, { start: offset, end: offset });
            return new EpubCFI(range ?? getBody(source), item.cfiBase).toString();
        },
        convertCfiToOffset(cfi) {
            try {
                const range = new EpubCFI(cfi).toRange(source);
                return range ? getOffset(sourceIndex, range.startContainer, range.startOffset) : 0;
            } catch {
                return 0;
            }
        },
    };
}

/** Copies the body of `source`, with an `img` for each SVG that only frames one, as covers do. */
function copyBody(source: Document): HTMLElement {
    const copy = source.implementation.createHTMLDocument().createElement('div');
    for (const node of getBody(source).childNodes) copy.append(node.cloneNode(true));
    for (const svgImage of copy.querySelectorAll('svg image')) {
        const image = copy.ownerDocument.createElement('img');
        image.src = svgImage.getAttribute('xlink:href') ?? svgImage.getAttribute('href') ?? '';
        svgImage.closest('svg')?.replaceWith(image);
    }
    return copy;
}

async function decodeImage(
    archive: Archive,
    image: HTMLImageElement,
    basePath: string,
): Promise<void> {
    const href = image.dataset.source ?? '';
    const { path } = resolveHref(href, basePath);
    try {
        image.src = href.startsWith('data:')
            ? href
            : await createImageUrl(await archive.readBlob(path));
        await image.decode();
    } catch {
        // decode() also rejects when memory is short, and such an image still shows.
        if (image.naturalWidth === 0) image.remove();
    }
}
