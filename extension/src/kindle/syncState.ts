import { differenceInHours } from 'date-fns/differenceInHours';

import type { NotebookFailure, NotebookQuery } from './notebookClient';
import type { NotebookBook } from './notebookParser';
import type { RequestFailure } from '../services/failures';

const SYNC_INTERVAL_HOURS = 24;
const RETRY_INTERVAL_HOURS = 1;

export type SyncFailure = NotebookFailure | RequestFailure;

/** The checkpoint of a running sync. */
export interface SyncProgress {
    syncId: string;
    /** The next page of the book list, or null after its last page. */
    libraryQuery: NotebookQuery | null;
    changedBooks: NotebookBook[];
    bookIndex: number;
    /** The next page of the book at `bookIndex`. */
    annotationQuery: NotebookQuery;
    highlightCount: number;
    incompleteCount: number;
    failure: SyncFailure | null;
}

interface SyncResult extends Pick<SyncProgress, 'highlightCount' | 'incompleteCount' | 'failure'> {
    finishedAt: string;
}

export interface KindleState {
    progress: SyncProgress | null;
    lastResult: SyncResult | null;
    /** By ASIN, the `annotatedDate` up to which a book is completely synced. */
    syncedDates: Record<string, string>;
}

export const INITIAL_KINDLE_STATE: KindleState = {
    progress: null,
    lastResult: null,
    syncedDates: {},
};

export function createSyncProgress(syncId: string): SyncProgress {
    return {
        syncId,
        libraryQuery: {},
        changedBooks: [],
        bookIndex: 0,
        annotationQuery: {},
        highlightCount: 0,
        incompleteCount: 0,
        failure: null,
    };
}

export function isSyncDue(lastResult: SyncResult | null, now: Date): boolean {
    if (!lastResult) return true;
    const intervalHours = lastResult.failure ? RETRY_INTERVAL_HOURS : SYNC_INTERVAL_HOURS;
    return differenceInHours(now, lastResult.finishedAt) >= intervalHours;
}
