import type { DocumentView } from './documentView';
import { hasSelection } from './dom';
import { getOffsetTop, getReadingLine, getReadingOffset } from './geometry';
import { getSpanText } from './passages';
import type { Section } from './sectionRegistry';
import { findNextSentence, findSentenceAt } from './sentences';
import { showSpanOverlay } from './spanOverlay';
import type { TextSpan } from '../anchoring/anchor';

// The player and toolbar cover the rest of the viewport.
const VISIBLE_HEIGHT_RATIO = 0.72;
const CONTEXT_HEIGHT = 32;

export interface SpeechCursor {
    /** Marks the next sentence and returns its text, or null at the end. It starts in view. */
    advanceCursor(): Promise<string | null>;
    resetCursor(): void;
}

export function createSpeechCursor(view: DocumentView): SpeechCursor {
    let current: { sectionIndex: number; end: number; removeOverlay: () => void } | null = null;

    function getProseText({ textIndex }: Section): string {
        return view.hasFixedLines ? textIndex.text.replace(/\n/g, ' ') : textIndex.text;
    }

    function resetCursor(): void {
        current?.removeOverlay();
        current = null;
    }

    async function advanceCursor(): Promise<string | null> {
        let section = await view.mountSection((current ?? view.getLocation()).sectionIndex);
        let span = current
            ? findNextSentence(getProseText(section), current.end)
            : findSentenceAt(getProseText(section), getReadingOffset(section));
        while (!span && section.index + 1 < view.sectionCount) {
            section = await view.mountSection(section.index + 1);
            span = findNextSentence(getProseText(section), 0);
        }

        resetCursor();
        if (!span) return null;
        const removeOverlay = showSpanOverlay(section, span, 'reader-spoken');
        current = { sectionIndex: section.index, end: span.end, removeOverlay };
        if (!hasSelection()) scrollSpanIntoView(section, span);
        return getSpanText(view, section, span);
    }

    return { advanceCursor, resetCursor };
}

function scrollSpanIntoView(section: Section, span: TextSpan): void {
    const lastLineTop = getOffsetTop(section, span.end - 1);
    const maxTop = window.innerHeight * VISIBLE_HEIGHT_RATIO;
    if (lastLineTop >= getReadingLine() - CONTEXT_HEIGHT && lastLineTop <= maxTop) return;

    const distance = getOffsetTop(section, span.start) - getReadingLine() - CONTEXT_HEIGHT;
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    const isSmooth = !isMotionReduced && Math.abs(distance) < window.innerHeight;
    window.scrollBy({ top: distance, behavior: isSmooth ? 'smooth' : 'instant' });
}
