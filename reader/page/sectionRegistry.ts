import { type Anchor, parseAnchor, type TextSpan } from '../anchoring/anchor';
import { type AnchorLocator, createAnchorLocator } from '../anchoring/anchorLocator';
import { MARK_SELECTOR, paintMarks, removeMarks } from '../anchoring/marks';
import { createTextIndex, type TextIndex } from '../anchoring/textIndex';
import type { PageHighlight } from '../protocol/hostMessages';

/** A rendered unit of text: a whole article, one ePub spine item or one PDF page. */
export interface Section {
    index: number;
    element: HTMLElement;
    textIndex: TextIndex;
    locateAnchor: AnchorLocator;
}

/** Holds the rendered sections and keeps their highlights painted. */
export interface SectionRegistry {
    addSection(index: number, element: HTMLElement): Section;
    removeSection(index: number): void;
    /** Returns the sections in reading order. */
    listSections(): Section[];
    setHighlights(highlights: PageHighlight[]): void;
}

export function createSectionRegistry(initialHighlights: PageHighlight[]): SectionRegistry {
    const sections = new Map<number, Section>();
    let highlights = initialHighlights;

    return {
        addSection(index, element) {
            const textIndex = createTextIndex(element);
            const locateAnchor = createSectionLocator(index, textIndex.text);
            const section = { index, element, textIndex, locateAnchor };
            sections.set(index, section);
            paintSection(section, highlights);
            return section;
        },
        removeSection: (index) => void sections.delete(index),
        listSections: () => [...sections.values()].sort((left, right) => left.index - right.index),
        setHighlights(nextHighlights) {
            // Repainting ends the user's selection, so a sync that changes nothing must not repaint.
            if (JSON.stringify(nextHighlights) === JSON.stringify(highlights)) return;
            highlights = nextHighlights;
            sections.forEach((section) => paintSection(section, highlights));
        },
    };
}

/** The locator caches its results, because each repaint locates every highlight again. */
function createSectionLocator(sectionIndex: number, text: string): AnchorLocator {
    const locateAnchor = createAnchorLocator(text);
    const spans = new Map<string, TextSpan | null>();
    return (anchor: Anchor) => {
        if ((anchor.sectionIndex ?? sectionIndex) !== sectionIndex) return null;
        const key = JSON.stringify(anchor);
        if (!spans.has(key)) spans.set(key, locateAnchor(anchor));
        return spans.get(key) ?? null;
    };
}

function paintSection(section: Section, highlights: PageHighlight[]): void {
    const spans = highlights.flatMap((highlight) => {
        const span = section.locateAnchor(parseAnchor(highlight));
        return span ? [{ ...span, id: highlight.id, color: highlight.color }] : [];
    });
    removeMarks(section.element);
    paintMarks(createTextIndex(section.element), spans);
    section.textIndex = createTextIndex(section.element);

    const notedIds = new Set(highlights.filter(({ hasNote }) => hasNote).map(({ id }) => id));
    for (const mark of section.element.querySelectorAll<HTMLElement>(MARK_SELECTOR)) {
        const isFirstNotedMark = notedIds.delete(mark.dataset.highlightId ?? '');
        mark.toggleAttribute('data-has-note', isFirstNotedMark);
    }
}
