import type { TextSpan } from './anchor';
import { findLastLeadingIndex } from './binarySearch';

const SKIPPED_TAG = /^(button|iframe|noscript|rp|rt|script|select|style|svg|template|textarea)$/;
const LINE_BREAKING_TAG =
    /^(article|aside|blockquote|br|caption|dd|div|dt|figcaption|footer|h[1-6]|header|hr|li|p|pre|section|summary|td|th)$/;

export interface IndexedTextNode extends TextSpan {
    node: Text;
}

/** The readable text of an element. It is stale once the text nodes of the element change. */
export interface TextIndex {
    /** Has a newline between blocks. Outside `pre`, a newline in the markup becomes a space. */
    text: string;
    nodes: IndexedTextNode[];
}

export function createTextIndex(root: Element): TextIndex {
    const nodes: IndexedTextNode[] = [];
    let text = '';
    let hasPendingLineBreak = false;

    function addTextNode(node: Text, isPreformatted: boolean): void {
        const isAtLineStart = hasPendingLineBreak || text === '';
        if (node.length === 0 || (isAtLineStart && isBetweenBlocks(node))) return;
        if (hasPendingLineBreak && text !== '') text += '\n';
        hasPendingLineBreak = false;
        nodes.push({ node, start: text.length, end: text.length + node.length });
        text += isPreformatted ? node.data : node.data.replace(/[\t\n\r]/g, ' ');
    }

    function addElement(element: Element, isPreformatted: boolean): void {
        if (SKIPPED_TAG.test(element.localName)) return;
        const breaksLine = LINE_BREAKING_TAG.test(element.localName);
        const isInsidePre = isPreformatted || element.localName === 'pre';
        hasPendingLineBreak ||= breaksLine;
        for (let child = element.firstChild; child; child = child.nextSibling) {
            if (child.nodeType === Node.TEXT_NODE) addTextNode(child as Text, isInsidePre);
            if (child.nodeType === Node.ELEMENT_NODE) addElement(child as Element, isInsidePre);
        }
        hasPendingLineBreak ||= breaksLine;
    }

    addElement(root, false);
    return { text, nodes };
}

/** Whether `node` is only the indentation of the markup, which no `mark` may wrap. */
function isBetweenBlocks(node: Text): boolean {
    // Painting can split the leading whitespace off a text node. It must stay in the index.
    return node.data.trim() === '' && node.nextSibling?.nodeName !== 'MARK' && !isMarked(node);
}

function isMarked(node: Text): boolean {
    return node.parentNode?.nodeName === 'MARK';
}

/** Returns the indexed text that `range` covers, without outer whitespace, or null if it is blank. */
export function convertRangeToSpan(index: TextIndex, range: Range): TextSpan | null {
    const start = getOffset(index, range.startContainer, range.startOffset);
    const quote = index.text.slice(start, getOffset(index, range.endContainer, range.endOffset));
    if (quote.trim() === '') return null;
    return {
        start: start + quote.length - quote.trimStart().length,
        end: start + quote.trimEnd().length,
    };
}

/** Returns the DOM range of `span`, or null if `index` has no text. */
export function convertSpanToRange({ nodes }: TextIndex, { start, end }: TextSpan): Range | null {
    const first = nodes[findLastLeadingIndex(nodes, (entry) => entry.start <= start)];
    const last = nodes[findLastLeadingIndex(nodes, (entry) => entry.start < end)];
    if (!first) return null;
    const range = first.node.ownerDocument.createRange();
    range.setStart(first.node, Math.min(start, first.end) - first.start);
    range.collapse(true);
    if (last && end > start) range.setEnd(last.node, Math.min(end, last.end) - last.start);
    return range;
}

/** Returns the offset in `index.text` of the DOM boundary point (`container`, `offset`). */
export function getOffset({ nodes, text }: TextIndex, container: Node, offset: number): number {
    const point = new Range();
    point.setStart(container, offset);
    point.collapse(true);
    const nodeIndex = findLastLeadingIndex(nodes, ({ node }) => point.comparePoint(node, 0) <= 0);
    const entry = nodes[nodeIndex];
    if (entry?.node === container) return entry.start + offset;
    return nodes[nodeIndex + 1]?.start ?? text.length;
}
