import { findLastLeadingIndex } from '../anchoring/binarySearch';
import { getOffset } from '../anchoring/textIndex';
import { sendMessage } from '../page/bridge';
import type { DocumentView } from '../page/documentView';
import { readFootnote } from '../page/footnotes';
import {
    clampFraction,
    createTextScrollAnchor,
    getElementTop,
    getMaxScrollY,
    getOffsetTop,
    getReadingOffset,
    scrollToReadingLine,
} from '../page/geometry';
import { findFragmentTarget } from '../page/sanitize';
import type { Section } from '../page/sectionRegistry';
import type { ContentsEntry } from '../protocol/pageMessages';

export interface ContentsTarget {
    entry: ContentsEntry;
    element: Element;
}

/** The view of a document that is rendered whole. Its position is "offset:" and a text offset. */
export function createSingleSectionView(section: Section, targets: ContentsTarget[]): DocumentView {
    const { text } = section.textIndex;
    const entryOffsets = targets.map(({ element }) => getOffset(section.textIndex, element, 0));
    const findEntryIndex = (offset: number): number =>
        findLastLeadingIndex(entryOffsets, (entryOffset) => entryOffset <= offset);

    return {
        contents: targets.map(({ entry }) => entry),
        sectionCount: 1,
        hasFixedLines: false,
        readSectionText: async () => text,
        mountSection: async () => section,
        async restorePosition(position) {
            const offset = Number(/^offset:(\d+)$/.exec(position)?.[1]);
            const progress = Number(/^progress:([\d.]+)$/.exec(position)?.[1]);
            if (offset > 0) scrollToReadingLine(getOffsetTop(section, offset));
            if (progress > 0) window.scrollTo(0, progress * getMaxScrollY());
        },
        async showContentsEntry(entryIndex) {
            scrollToReadingLine(getOffsetTop(section, entryOffsets[entryIndex] ?? 0));
        },
        async followLink(link) {
            const fragment = link.getAttribute('href')?.split('#')[1] ?? '';
            const target = findFragmentTarget(section.element, fragment);
            const footnote = readFootnote(link, target);
            if (footnote) sendMessage({ type: 'footnote', text: footnote });
            else if (target) scrollToReadingLine(getElementTop(target));
        },
        getLocation() {
            const offset = getReadingOffset(section);
            return {
                position: `offset:${offset}`,
                progress: clampFraction(window.scrollY / getMaxScrollY()),
                sectionIndex: 0,
                entryIndex: findEntryIndex(offset),
            };
        },
        createScrollAnchor: () =>
            window.scrollY > 0
                ? createTextScrollAnchor(section)
                : () => getElementTop(document.body),
        describeSpan: (_, { start }) => ({
            locationLabel: targets[findEntryIndex(start)]?.entry.title ?? '',
            sortOrder: start,
        }),
    };
}
