import { openPdf } from './openPdf';
import { type PagePoint, readOutline, resolveDestination } from './outline';
import { renderTextLayer } from './pageLayers';
import { createPageList } from './pageList';
import { enableZoom } from './zoom';
import { createTextIndex } from '../anchoring/textIndex';
import { sendMessage } from '../page/bridge';
import type { DocumentView } from '../page/documentView';
import { createElement } from '../page/dom';
import { getReadingLine, scrollToReadingLine } from '../page/geometry';
import type { SectionRegistry } from '../page/sectionRegistry';
import type { FileSource } from '../protocol/hostMessages';

const POSITION_PATTERN = /^page:([1-9]\d*);offset:([01](?:\.\d+)?)$/;
// A contents entry becomes current slightly before its exact point, which rounding can miss.
const ENTRY_TOLERANCE = 0.01;
// The check would otherwise compete with the first page for the worker.
const MISSING_TEXT_CHECK_DELAY_MS = 800;

/** Shows the pages of a PDF in one scroll. Its position is, for example, "page:12;offset:0.25". */
export async function createPdfView(
    { fileSize, pageLabel }: FileSource,
    registry: SectionRegistry,
): Promise<DocumentView> {
    const pdf = await openPdf(fileSize);
    const [pages, outline] = await Promise.all([createPageList(pdf, registry), readOutline(pdf)]);
    const scroller = createElement('div', { class: 'reader-pdf' }, pages.element);
    document.body.append(scroller);

    async function readPageText(pageIndex: number): Promise<string> {
        return createTextIndex(await renderTextLayer(await pdf.getPage(pageIndex + 1))).text;
    }

    async function showPoint(point: PagePoint | null | undefined): Promise<void> {
        if (!point) return;
        await pages.renderPage(point.pageIndex);
        scrollToReadingLine(pages.getPointTop(point));
    }

    /** A cover or a blank page proves nothing, so pages across the document are sampled. */
    async function reportMissingText(): Promise<void> {
        for (const fraction of [0, 0.25, 0.5, 0.75]) {
            if ((await readPageText(Math.floor(fraction * pdf.numPages))) !== '') return;
        }
        sendMessage({ type: 'textMissing' });
    }

    setTimeout(reportMissingText, MISSING_TEXT_CHECK_DELAY_MS);
    return {
        contents: outline.map(({ title, depth, detail }) => ({ title, depth, detail })),
        sectionCount: pdf.numPages,
        hasFixedLines: true,
        readSectionText: readPageText,
        mountSection: pages.renderPage,
        restorePosition(position) {
            const [, pageNumber = 1, offset = 0] =
                POSITION_PATTERN.exec(position)?.map(Number) ?? [];
            return showPoint({ pageIndex: Math.min(pageNumber, pdf.numPages) - 1, offset });
        },
        showContentsEntry: (entryIndex) => showPoint(outline[entryIndex]),
        async followLink(link) {
            await showPoint(
                await resolveDestination(pdf, JSON.parse(link.dataset.destination ?? 'null')),
            );
        },
        getLocation() {
            const { pageIndex, offset } = pages.findPointAt(getReadingLine());
            const isPassed = (entry: PagePoint): boolean =>
                entry.pageIndex + entry.offset <= pageIndex + offset + ENTRY_TOLERANCE;
            return {
                position: `page:${pageIndex + 1};offset:${offset.toFixed(4)}`,
                progress: (pageIndex + offset) / pdf.numPages,
                sectionIndex: pageIndex,
                entryIndex: outline.findLastIndex(isPassed),
            };
        },
        createScrollAnchor() {
            const point = pages.findPointAt(getReadingLine());
            return () => pages.getPointTop(point);
        },
        describeSpan: ({ index, textIndex }, { start }) => ({
            locationLabel: `${pageLabel} ${index + 1}`,
            sortOrder: index + start / textIndex.text.length,
        }),
        updateSections: pages.updatePages,
        setZoom: enableZoom(scroller, pages.element),
    };
}
