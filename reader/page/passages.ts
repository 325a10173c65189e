import type { DocumentView } from './documentView';
import { getOffsetTop, scrollToReadingLine } from './geometry';
import type { Section } from './sectionRegistry';
import { showSpanOverlay } from './spanOverlay';
import {
    type Anchor,
    createAnchor,
    formatQuote,
    parseAnchor,
    type Passage,
    type TextSpan,
} from '../anchoring/anchor';
import { createAnchorLocator } from '../anchoring/anchorLocator';
import type { SelectedPassage } from '../protocol/pageMessages';

const CONTEXT_HEIGHT = 96;
const EMPHASIS_DURATION_MS = 2400;

/** Joins the lines of a printed page, and the words that a line-end hyphen divides. */
export function joinPrintedLines(text: string): string {
    return text.replace(/(\p{Ll})[-\u00ad]\n(?=\p{Ll})/gu, '$1').replace(/\n/g, ' ');
}

export function getSpanText(view: DocumentView, section: Section, span: TextSpan): string {
    const text = formatQuote(section.textIndex.text.slice(span.start, span.end));
    return view.hasFixedLines ? joinPrintedLines(text) : text;
}

export function createPassage(
    view: DocumentView,
    section: Section,
    span: TextSpan,
): SelectedPassage {
    const { seconds, ...details } = view.describeSpan(section, span);
    const anchor: Anchor = {
        ...createAnchor(section.textIndex.text, span),
        sectionIndex: section.index,
        seconds,
    };
    return { ...details, text: getSpanText(view, section, span), anchor: JSON.stringify(anchor) };
}

/** Scrolls to `passage` and emphasizes it. Returns false if the document does not contain it. */
export async function showPassage(view: DocumentView, passage: Passage): Promise<boolean> {
    const anchor = parseAnchor(passage);
    const sectionIndex = await findSectionIndex(view, anchor);
    if (sectionIndex === null) return false;

    const section = await view.mountSection(sectionIndex);
    const span = section.locateAnchor(anchor) ?? { start: 0, end: 0 };
    scrollToReadingLine(getOffsetTop(section, span.start) - CONTEXT_HEIGHT);
    window.setTimeout(showSpanOverlay(section, span, 'reader-emphasis'), EMPHASIS_DURATION_MS);
    if (anchor.seconds !== undefined) view.player?.seekTo(anchor.seconds);
    return true;
}

async function findSectionIndex(view: DocumentView, anchor: Anchor): Promise<number | null> {
    const lastIndex = Math.min(anchor.sectionIndex ?? Infinity, view.sectionCount - 1);
    for (let index = anchor.sectionIndex ?? 0; index <= lastIndex; index++) {
        const locateAnchor = createAnchorLocator(await view.readSectionText(index));
        if (locateAnchor(anchor)) return index;
    }
    return null;
}
