import { Mutex } from 'async-mutex';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PagePoint } from './outline';
import { renderCanvas, renderLinks, renderTextLayer } from './pageLayers';
import { findLastLeadingIndex } from '../anchoring/binarySearch';
import { createElement } from '../page/dom';
import { clampFraction, getElementTop } from '../page/geometry';
import type { Section, SectionRegistry } from '../page/sectionRegistry';

interface RenderedPage {
    page: PDFPageProxy;
    section: Section;
    canvas: HTMLCanvasElement;
    cssWidth: number;
}

/** One box for each page, of which only those near the viewport have content. */
export interface PageList {
    element: HTMLElement;
    renderPage(pageIndex: number): Promise<Section>;
    updatePages(): Promise<void>;
    findPointAt(viewportY: number): PagePoint;
    getPointTop(point: PagePoint): number;
}

export async function createPageList(
    pdf: PDFDocumentProxy,
    registry: SectionRegistry,
): Promise<PageList> {
    const element = createElement('div', { class: 'reader-pages' });
    const boxes = Array.from({ length: pdf.numPages }, () =>
        element.appendChild(createElement('div', { class: 'reader-page' })),
    );
    const renderedPages = new Map<number, RenderedPage>();
    const mutex = new Mutex();
    let isUpdating = false;
    // Until a page is rendered, its box has the proportions of the first page.
    setAspectRatio(element, await pdf.getPage(1));

    function getBox(pageIndex: number): HTMLElement {
        const box = boxes[pageIndex];
        if (!box) throw new Error(`pageIndex must be below ${boxes.length}, got ${pageIndex}`);
        return box;
    }

    function findPageIndex(viewportY: number): number {
        return Math.max(
            0,
            findLastLeadingIndex(boxes, (box) => getElementTop(box) <= viewportY + 1),
        );
    }

    function isUpToDate(pageIndex: number): boolean {
        return renderedPages.get(pageIndex)?.cssWidth === getBox(pageIndex).clientWidth;
    }

    async function drawPage(pageIndex: number): Promise<Section> {
        const previous = renderedPages.get(pageIndex);
        if (previous && isUpToDate(pageIndex)) return previous.section;

        const box = getBox(pageIndex);
        const cssWidth = box.clientWidth;
        const page = await pdf.getPage(pageIndex + 1);
        const { width, userUnit } = page.getViewport({ scale: 1 });
        setAspectRatio(box, page);
        box.style.setProperty('--total-scale-factor', String((userUnit * cssWidth) / width));
        const [canvas, section] = await Promise.all([
            renderCanvas(page, cssWidth),
            previous?.section ?? addTextLayer(pageIndex, page),
        ]);
        if (previous) releaseCanvas(previous.canvas);
        box.prepend(canvas);
        renderedPages.set(pageIndex, { page, section, canvas, cssWidth });
        return section;
    }

    async function addTextLayer(pageIndex: number, page: PDFPageProxy): Promise<Section> {
        const [textLayer, links] = await Promise.all([renderTextLayer(page), renderLinks(page)]);
        getBox(pageIndex).replaceChildren(textLayer, ...links);
        return registry.addSection(pageIndex, textLayer);
    }

    function renderPage(pageIndex: number): Promise<Section> {
        return mutex.runExclusive(() => drawPage(pageIndex));
    }

    /** Returns the visible pages, followed by the next page and the previous one. */
    function listNearbyPages(): number[] {
        const firstIndex = findPageIndex(0);
        const length = findPageIndex(window.innerHeight) - firstIndex + 2;
        const indexes = [
            ...Array.from({ length }, (_, index) => firstIndex + index),
            firstIndex - 1,
        ];
        return indexes.filter((index) => index >= 0 && index < boxes.length);
    }

    function releaseDistantPages(): void {
        const nearbyIndexes = listNearbyPages();
        for (const [pageIndex, { page, canvas, section }] of renderedPages) {
            const isSelected = document.getSelection()?.containsNode(section.element, true);
            if (nearbyIndexes.includes(pageIndex) || isSelected) continue;
            releaseCanvas(canvas);
            getBox(pageIndex).replaceChildren();
            registry.removeSection(pageIndex);
            renderedPages.delete(pageIndex);
            page.cleanup();
        }
    }

    async function renderNearbyPages(): Promise<void> {
        // Lets the browser paint the pages that are ready before the next one occupies it.
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        releaseDistantPages();
        const pageIndex = listNearbyPages().find((index) => !isUpToDate(index));
        if (pageIndex === undefined) return;
        await renderPage(pageIndex);
        // The user can scroll while a page renders, so the next page is selected afterwards.
        await renderNearbyPages();
    }

    return {
        element,
        renderPage,
        async updatePages() {
            if (isUpdating) return;
            isUpdating = true;
            await renderNearbyPages().finally(() => (isUpdating = false));
        },
        findPointAt(viewportY) {
            const pageIndex = findPageIndex(viewportY);
            const { top, height } = getBox(pageIndex).getBoundingClientRect();
            return { pageIndex, offset: clampFraction((viewportY - top) / height) };
        },
        getPointTop({ pageIndex, offset }) {
            const { top, height } = getBox(pageIndex).getBoundingClientRect();
            return top + offset * height;
        },
    };
}

function setAspectRatio(element: HTMLElement, page: PDFPageProxy): void {
    const { width, height } = page.getViewport({ scale: 1 });
    element.style.setProperty('--pageAspectRatio', String(width / height));
}

function releaseCanvas(canvas: HTMLCanvasElement): void {
    canvas.remove();
    // WebKit frees the pixels at once only when the size is zero.
    canvas.width = 0;
    canvas.height = 0;
}
