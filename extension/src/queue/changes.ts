import type { Highlight, Schemas } from '@/services/api/types';

export type Capture = Schemas['CaptureRequest'];
export type PageHighlight = Pick<
    Highlight,
    'id' | 'text' | 'anchor' | 'color' | 'note' | 'sortOrder'
>;
type HighlightFields = Partial<Pick<Highlight, 'color' | 'note'>>;

export type HighlightChange = { url: string; highlight: PageHighlight } & (
    | { type: 'createHighlight' | 'deleteHighlight' | 'restoreHighlight' }
    | { type: 'updateHighlight'; fields: HighlightFields }
);

export type Change = HighlightChange | { type: 'savePage' | 'importBookmark'; capture: Capture };

export function getChangeUrl(change: Change): string {
    return 'capture' in change ? change.capture.url : change.url;
}

/** Returns the `highlights` of a page after `change`. It is idempotent. */
export function applyChange(highlights: PageHighlight[], change: Change): PageHighlight[] {
    if ('capture' in change) return highlights;
    const { id } = change.highlight;
    if (change.type === 'updateHighlight') {
        return highlights.map((highlight) =>
            highlight.id === id ? { ...highlight, ...change.fields } : highlight,
        );
    }
    const otherHighlights = highlights.filter((highlight) => highlight.id !== id);
    return change.type === 'deleteHighlight'
        ? otherHighlights
        : [...otherHighlights, change.highlight];
}
