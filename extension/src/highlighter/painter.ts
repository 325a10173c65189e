/**
 * Paints with the CSS Custom Highlight API. The reader's `<mark>` elements would split text nodes
 * that belong to the site's own framework, and break its next render.
 */
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { light } from '@/theme/tokens.json';
import { parseAnchor } from '@reader/anchoring/anchor';
import { createAnchorLocator } from '@reader/anchoring/anchorLocator';
import { convertSpanToRange, createTextIndex } from '@reader/anchoring/textIndex';
import { createElement } from '@reader/page/dom';

import type { PageHighlight } from '../queue/changes';

const REPAINT_DELAY_MS = 1000;
const NOTE_HIGHLIGHT_NAME = 'margent-note';

export interface PaintedHighlight {
    highlight: PageHighlight;
    range: Range;
}

export interface Painter {
    paintHighlights(highlights: PageHighlight[]): void;
    /** Returns the shortest highlight at the viewport point (`x`, `y`). */
    findHighlightAt(x: number, y: number): PaintedHighlight | undefined;
}

export function createPainter(): Painter {
    let currentHighlights: PageHighlight[] = [];
    let paintedHighlights: PaintedHighlight[] = [];
    let styleElement: HTMLStyleElement | undefined;
    let repaintTimer: number | undefined;

    // Sites load and replace their text at any time.
    const observer = new MutationObserver(() => {
        observer.disconnect();
        repaintTimer = window.setTimeout(
            () => paintHighlights(currentHighlights),
            REPAINT_DELAY_MS,
        );
    });

    function paintHighlights(highlights: PageHighlight[]): void {
        if (highlights.length === 0 && currentHighlights.length === 0) return;
        window.clearTimeout(repaintTimer);
        currentHighlights = highlights;
        paintedHighlights = locateHighlights(highlights);

        styleElement ??= createElement('style', {}, buildHighlightCss());
        if (!styleElement.isConnected) document.head.append(styleElement);
        for (const color of Object.keys(HIGHLIGHT_COLORS)) {
            registerCssHighlight(
                `margent-${color}`,
                paintedHighlights.filter(({ highlight }) => highlight.color === color),
            );
        }
        registerCssHighlight(
            NOTE_HIGHLIGHT_NAME,
            paintedHighlights.filter(({ highlight }) => highlight.note !== ''),
        );

        if (highlights.length === 0) observer.disconnect();
        else
            observer.observe(document.body, {
                subtree: true,
                childList: true,
                characterData: true,
            });
    }

    function findHighlightAt(x: number, y: number): PaintedHighlight | undefined {
        const containsPoint = ({ left, right, top, bottom }: DOMRect): boolean =>
            left <= x && x <= right && top <= y && y <= bottom;
        return paintedHighlights
            .filter(({ range }) => Array.from(range.getClientRects()).some(containsPoint))
            .sort((left, right) => left.highlight.text.length - right.highlight.text.length)[0];
    }

    return { paintHighlights, findHighlightAt };
}

function locateHighlights(highlights: PageHighlight[]): PaintedHighlight[] {
    const textIndex = createTextIndex(document.body);
    const locateAnchor = createAnchorLocator(textIndex.text);
    return highlights.flatMap((highlight) => {
        const span = locateAnchor(parseAnchor(highlight));
        const range = span && convertSpanToRange(textIndex, span);
        return range ? [{ highlight, range }] : [];
    });
}

function registerCssHighlight(name: string, paintedHighlights: PaintedHighlight[]): void {
    CSS.highlights.set(name, new Highlight(...paintedHighlights.map(({ range }) => range)));
}

/** A site's background is unknown, so both schemes use dark text on the light fills. */
function buildHighlightCss(): string {
    const colors: Record<string, string> = light;
    const colorRules = Object.entries(HIGHLIGHT_COLORS).map(
        ([color, { fill }]) =>
            `::highlight(margent-${color}) { color: ${light.onSurface}; background-color: ${colors[fill]}; }`,
    );
    const noteRule = `::highlight(${NOTE_HIGHLIGHT_NAME}) { text-decoration: underline dotted 2px ${light.accent}; }`;
    return [...colorRules, noteRule].join('\n');
}
