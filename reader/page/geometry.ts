import type { Section } from './sectionRegistry';
import { findFirstIndex } from '../anchoring/binarySearch';
import { convertSpanToRange } from '../anchoring/textIndex';

const READING_LINE_GAP = 12;
// Collapsed whitespace has no rectangle, so a measurement spans enough text to pass indentation.
const MEASURED_LENGTH = 64;

/** Returns the viewport y below which no bar or player covers the text. */
export function getReadingLine(): number {
    const topInset = parseFloat(document.documentElement.style.getPropertyValue('--topInset'));
    const player = document.querySelector('.reader-player-dock');
    return (player?.getBoundingClientRect().height ?? topInset) + READING_LINE_GAP;
}

/** Scrolls so that what is now at `viewportY` is at the reading line. */
export function scrollToReadingLine(viewportY: number): void {
    window.scrollBy(0, viewportY - getReadingLine());
}

export function getElementTop(element: Element): number {
    return element.getBoundingClientRect().top;
}

export function getMaxScrollY(): number {
    return document.documentElement.scrollHeight - window.innerHeight;
}

export function clampFraction(value: number): number {
    return Math.min(1, Math.max(0, value)) || 0;
}

/** Returns the viewport y of the line that holds the character at `offset`. */
export function getOffsetTop({ element, textIndex }: Section, offset: number): number {
    const range = convertSpanToRange(textIndex, { start: offset, end: offset + MEASURED_LENGTH });
    const rect = range?.getClientRects()[0];
    if (rect) return rect.top;

    let ancestor = range?.startContainer.parentElement;
    while (ancestor?.getClientRects().length === 0) ancestor = ancestor.parentElement;
    return getElementTop(ancestor ?? element);
}

/** Returns the offset of the first line of `section` below the reading line, or else its last. */
export function getReadingOffset(section: Section): number {
    const lastOffset = Math.max(0, section.textIndex.text.length - 1);
    // Scroll offsets are rounded, so a restored line can be slightly above the reading line.
    const minTop = getReadingLine() - 2;
    return findFirstIndex(lastOffset, (offset) => getOffsetTop(section, offset) >= minTop);
}

/** Returns the first of `sections` that extends below the reading line, or else the last. */
export function findCurrentSection(sections: Section[]): Section | undefined {
    const minBottom = getReadingLine() + 2;
    const isVisible = ({ element }: Section): boolean =>
        element.getBoundingClientRect().bottom > minBottom;
    return sections.find(isVisible) ?? sections.at(-1);
}

export function createTextScrollAnchor(section: Section): () => number {
    const offset = getReadingOffset(section);
    return () => getOffsetTop(section, offset);
}
