import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { ContentsEntry } from '../protocol/pageMessages';

/** A point of the document: a page, and the fraction of its height above the point. */
export interface PagePoint {
    pageIndex: number;
    offset: number;
}

export interface OutlineEntry extends ContentsEntry, PagePoint {}

type Destination = string | unknown[] | null;
type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];

interface OutlineItem {
    title: string;
    dest: Destination;
    items: OutlineItem[];
}

export async function readOutline(pdf: PDFDocumentProxy): Promise<OutlineEntry[]> {
    async function flattenItems(items: OutlineItem[], depth: number): Promise<OutlineEntry[]> {
        const entryLists = await Promise.all(
            items.map(async ({ title, dest, items: childItems }) => {
                const point = await resolveDestination(pdf, dest);
                const children = await flattenItems(childItems, depth + 1);
                if (!point) return children;
                return [
                    { ...point, title, depth, detail: String(point.pageIndex + 1) },
                    ...children,
                ];
            }),
        );
        return entryLists.flat();
    }
    return flattenItems((await pdf.getOutline()) ?? [], 0);
}

/** Returns null for a destination that the file does not contain. */
export async function resolveDestination(
    pdf: PDFDocumentProxy,
    destination: Destination,
): Promise<PagePoint | null> {
    try {
        const values =
            typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
        if (!values) return null;
        const [page, mode, , top] = values as [
            PageReference | number,
            { name: string },
            unknown,
            unknown,
        ];
        const pageIndex = typeof page === 'number' ? page : await pdf.getPageIndex(page);
        const viewport = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
        if (mode.name !== 'XYZ' || typeof top !== 'number') return { pageIndex, offset: 0 };
        const [, viewportTop] = viewport.convertToViewportPoint(0, top);
        return { pageIndex, offset: Math.max(0, viewportTop / viewport.height) };
    } catch {
        return null;
    }
}
