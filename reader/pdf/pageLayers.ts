import { type PDFPageProxy, TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createElement } from '../page/dom';

// iOS blanks canvases once their total memory passes a limit. This is 32 MB for one page.
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;

interface LinkAnnotation {
    rect: [number, number, number, number];
    url?: string;
    dest?: unknown;
}

/** Draws `page` for display at `cssWidth`, as sharply as the screen and memory allow. */
export async function renderCanvas(
    page: PDFPageProxy,
    cssWidth: number,
): Promise<HTMLCanvasElement> {
    const { width, height } = page.getViewport({ scale: 1 });
    const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
    const scale = Math.min(maxScale, (cssWidth * window.devicePixelRatio) / width);
    const viewport = page.getViewport({ scale });
    const canvas = createElement('canvas', { 'aria-hidden': 'true' });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    return canvas;
}

/** Returns transparent, selectable text that lies over the canvas. */
export async function renderTextLayer(page: PDFPageProxy): Promise<HTMLElement> {
    const container = createElement('div', { class: 'reader-text-layer' });
    const viewport = page.getViewport({ scale: 1 });
    await new TextLayer({
        container,
        viewport,
        textContentSource: page.streamTextContent(),
    }).render();
    return container;
}

export async function renderLinks(page: PDFPageProxy): Promise<HTMLElement[]> {
    const viewport = page.getViewport({ scale: 1 });
    const annotations = (await page.getAnnotations()) as LinkAnnotation[];
    return annotations
        .filter(({ url, dest }) => url || dest)
        .map(({ rect, url, dest }) => {
            const [startX, startY] = viewport.convertToViewportPoint(rect[0], rect[1]);
            const [endX, endY] = viewport.convertToViewportPoint(rect[2], rect[3]);
            const link = createElement('a', { href: url ?? '#', draggable: 'false' });
            link.dataset.destination = JSON.stringify(dest ?? null);
            link.style.left = `${(100 * Math.min(startX, endX)) / viewport.width}%`;
            link.style.top = `${(100 * Math.min(startY, endY)) / viewport.height}%`;
            link.style.width = `${(100 * Math.abs(endX - startX)) / viewport.width}%`;
            link.style.height = `${(100 * Math.abs(endY - startY)) / viewport.height}%`;
            return link;
        });
}
