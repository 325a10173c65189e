import type { Highlight, Schemas } from '@/services/api/types';

import type { RequestFailure } from '../services/failures';

export type Capture = Schemas['CaptureRequest'];
export type PageHighlight = Pick<
    Highlight,
    'id' | 'text' | 'anchor' | 'color' | 'note' | 'sortOrder'
>;
export type HighlightFields = Partial<Pick<Highlight, 'color' | 'note'>>;

export type HighlightChange = { url: string; highlight: PageHighlight } & (
    | { type: 'createHighlight' | 'deleteHighlight' | 'restoreHighlight' }
    | { type: 'updateHighlight'; fields: HighlightFields }
);

export type Change = HighlightChange | { type: 'savePage' | 'importBookmark'; capture: Capture };

export type SendResult = 'sent' | RequestFailure;

/** Describes a queued change. The change can hold megabytes, so it is stored apart under `id`. */
export interface QueueEntry {
    id: string;
    pageKey: string;
    highlightId: string | null;
    failure: RequestFailure | null;
}

export function getChangeUrl(change: Change): string {
    return 'capture' in change ? change.capture.url : change.url;
}

/** Returns the `highlights` of a page after `change`. Applying it twice changes nothing more. */
export function applyChange(highlights: PageHighlight[], change: Change): PageHighlight[] {
    if ('capture' in change) return highlights;
    const { id } = change.highlight;
    if (change.type === 'updateHighlight') {
        return highlights.map((entry) =>
            entry.id === id ? { ...entry, ...change.fields } : entry,
        );
    }
    const others = highlights.filter((entry) => entry.id !== id);
    return change.type === 'deleteHighlight' ? others : [...others, change.highlight];
}

/**
 * Returns the oldest entry that can be sent. An entry that the server refused waits for a retry,
 * and holds back only the later changes of the same highlight.
 */
export function findNextEntry(entries: QueueEntry[]): QueueEntry | undefined {
    const blockedIds = new Set(entries.filter(isRefused).map((entry) => entry.highlightId));
    return entries.find(
        (entry) => !isRefused(entry) && !(entry.highlightId && blockedIds.has(entry.highlightId)),
    );
}

/** Returns what became of the entry `id`, or of the entry that holds it back. */
export function getSendResult(entries: QueueEntry[], id: string): SendResult {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return 'sent';
    const firstEntry = entry.highlightId
        ? entries.find(({ highlightId }) => highlightId === entry.highlightId)
        : entry;
    return firstEntry?.failure ?? findNextEntry(entries)?.failure ?? 'unreachable';
}

function isRefused({ failure }: QueueEntry): boolean {
    return failure === 'lapsed' || failure === 'rejected';
}
