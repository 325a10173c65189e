import type { RequestFailure } from '../services/failures';

export type SendResult = 'sent' | RequestFailure;

/** Describes a queued change. The change can be megabytes, so it is stored separately by `id`. */
export interface QueueEntry {
    id: string;
    pageKey: string;
    highlightId: string | null;
    failure: RequestFailure | null;
}

/**
 * Returns the oldest entry that can be sent. An entry with a permanent failure is skipped until
 * `retryChanges`, and blocks only the later entries with the same `highlightId`.
 */
export function findNextEntry(entries: QueueEntry[]): QueueEntry | undefined {
    const blockedHighlightIds = new Set(
        entries.filter(hasPermanentFailure).map((entry) => entry.highlightId),
    );
    return entries.find(
        (entry) =>
            !hasPermanentFailure(entry) &&
            !(entry.highlightId && blockedHighlightIds.has(entry.highlightId)),
    );
}

/** Returns the result of the entry `id`, or of the entry that blocks it. */
export function getSendResult(entries: QueueEntry[], id: string): SendResult {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) return 'sent';
    const firstEntry = entry.highlightId
        ? entries.find(({ highlightId }) => highlightId === entry.highlightId)
        : entry;
    return firstEntry?.failure ?? findNextEntry(entries)?.failure ?? 'unreachable';
}

function hasPermanentFailure({ failure }: QueueEntry): boolean {
    return failure === 'lapsed' || failure === 'rejected';
}
