import type { TextSpan } from './anchor';
import { findLastLeadingIndex } from './binarySearch';
import type { IndexedTextNode, TextIndex } from './textIndex';

export const MARK_SELECTOR = 'mark[data-highlight-id]';

export interface HighlightSpan extends TextSpan {
    id: string;
    color: string;
}

/**
 * Wraps the text of `spans` in `<mark data-highlight-id data-color>`, which makes `index` stale.
 * Where spans overlap, the shorter one is innermost, so that each can be seen and tapped.
 */
export function paintMarks(index: TextIndex, spans: HighlightSpan[]): void {
    const spansByNode = new Map<IndexedTextNode, HighlightSpan[]>();
    const shortestFirst = [...spans].sort((left, right) => getLength(left) - getLength(right));
    for (const span of shortestFirst) {
        const firstIndex = findLastLeadingIndex(index.nodes, ({ end }) => end <= span.start) + 1;
        const lastIndex = findLastLeadingIndex(index.nodes, ({ start }) => start < span.end);
        for (const entry of index.nodes.slice(firstIndex, lastIndex + 1)) {
            spansByNode.set(entry, [...(spansByNode.get(entry) ?? []), span]);
        }
    }
    spansByNode.forEach((nodeSpans, entry) => paintTextNode(entry, nodeSpans));
}

/** Removes the marks of `paintMarks` from `root`, and joins the text nodes that they split. */
export function removeMarks(root: Element): void {
    const parents = new Set<Node | null>();
    for (const mark of root.querySelectorAll(MARK_SELECTOR)) {
        parents.add(mark.parentNode);
        mark.replaceWith(...mark.childNodes);
    }
    parents.forEach((parent) => parent?.normalize());
}

function getLength({ start, end }: TextSpan): number {
    return end - start;
}

function paintTextNode({ node, start, end }: IndexedTextNode, spans: HighlightSpan[]): void {
    const innerOffsets = spans
        .flatMap((span) => [span.start, span.end])
        .filter((offset) => offset > start && offset < end);
    // Splitting from the end keeps the remaining offsets valid in `node`.
    const segmentStarts = [...new Set([start, ...innerOffsets])].sort(
        (left, right) => right - left,
    );
    for (const offset of segmentStarts) {
        let content: ChildNode = offset === start ? node : node.splitText(offset - start);
        for (const span of spans) {
            if (span.start <= offset && offset < span.end) content = wrapInMark(content, span);
        }
    }
}

function wrapInMark(content: ChildNode, { id, color }: HighlightSpan): HTMLElement {
    const mark = document.createElement('mark');
    mark.dataset.highlightId = id;
    mark.dataset.color = color;
    content.replaceWith(mark);
    mark.append(content);
    return mark;
}
