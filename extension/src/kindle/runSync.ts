import type { Schemas } from '@/services/api/types';

import { isPastDate } from './annotatedDate';
import { NotebookError, type NotebookQuery } from './notebookClient';
import { type NotebookBook, parseAnnotationPage, parseLibraryPage } from './notebookParser';
import type { KindleState, SyncFailure, SyncProgress } from './syncState';
import { classifyFailure } from '../services/failures';

export interface SyncDependencies {
    fetchPage(query: NotebookQuery): Promise<string>;
    sendRequest(request: Schemas['KindleSyncRequest']): Promise<{ highlightCount: number }>;
    saveState(state: KindleState): Promise<void>;
    isCancelled(): Promise<boolean>;
    getCurrentTime(): Date;
}

type RunningState = KindleState & { progress: SyncProgress };

/** Continues from `initialState.progress`, and saves a checkpoint after every notebook page. */
export async function runSync(
    initialState: RunningState,
    dependencies: SyncDependencies,
): Promise<void> {
    let state = initialState;
    try {
        while (true) {
            if (await dependencies.isCancelled())
                return dependencies.saveState({ ...state, progress: null });
            await dependencies.saveState(state);
            const { libraryQuery, changedBooks, bookIndex } = state.progress;
            const book = changedBooks[bookIndex];
            if (libraryQuery)
                state = addLibraryPage(state, await dependencies.fetchPage(libraryQuery));
            else if (book)
                state = await syncBookPage(state, book, dependencies).catch((error) =>
                    skipBook(state, error),
                );
            else break;
        }
    } catch (error) {
        state = updateProgress(state, { failure: getFailure(error) });
    }
    await finishSync(state, dependencies);
}

function addLibraryPage(state: RunningState, html: string): RunningState {
    const { books, nextQuery } = parseLibraryPage(html);
    assertNewToken(state.progress.libraryQuery, nextQuery);
    const changedBooks = books.filter(
        (book) => state.syncedDates[book.asin] !== book.annotatedDate,
    );
    return updateProgress(state, {
        libraryQuery: nextQuery,
        changedBooks: [...state.progress.changedBooks, ...changedBooks],
    });
}

async function syncBookPage(
    state: RunningState,
    book: NotebookBook,
    dependencies: SyncDependencies,
): Promise<RunningState> {
    const { syncId, annotationQuery, bookIndex, incompleteCount } = state.progress;
    const page = parseAnnotationPage(
        await dependencies.fetchPage({
            asin: book.asin,
            contentLimitState: '',
            ...annotationQuery,
        }),
    );
    assertNewToken(annotationQuery, page.nextQuery);
    const { highlights } = page;
    const books =
        highlights.length > 0 ? [{ title: book.title, author: book.author, highlights }] : [];
    const { highlightCount } = await dependencies.sendRequest({ syncId, status: 'syncing', books });

    const nextState = updateProgress(state, {
        highlightCount,
        incompleteCount: incompleteCount + page.incompleteCount,
        annotationQuery: page.nextQuery ?? {},
        bookIndex: page.nextQuery ? bookIndex : bookIndex + 1,
    });
    if (page.nextQuery || !isPastDate(book.annotatedDate, dependencies.getCurrentTime()))
        return nextState;
    return { ...nextState, syncedDates: { ...state.syncedDates, [book.asin]: book.annotatedDate } };
}

/** One unreadable book must not block the others. Rethrows an `error` that affects every book. */
function skipBook(state: RunningState, error: unknown): RunningState {
    const failure = getFailure(error);
    if (failure !== 'notebookUnavailable' && failure !== 'rejected') throw error;
    return updateProgress(state, {
        failure,
        annotationQuery: {},
        bookIndex: state.progress.bookIndex + 1,
    });
}

async function finishSync(state: RunningState, dependencies: SyncDependencies): Promise<void> {
    const { syncId, highlightCount, incompleteCount } = state.progress;
    let { failure } = state.progress;
    try {
        await dependencies.sendRequest({ syncId, status: getFinalStatus(failure) });
    } catch (error) {
        failure ??= getFailure(error);
    }
    const finishedAt = dependencies.getCurrentTime().toISOString();
    const lastResult = { finishedAt, highlightCount, incompleteCount, failure };
    await dependencies.saveState({ ...state, progress: null, lastResult });
}

function assertNewToken(query: NotebookQuery | null, nextQuery: NotebookQuery | null): void {
    if (nextQuery && nextQuery.token === query?.token) {
        throw new NotebookError(
            'notebookUnavailable',
            `nextQuery.token must differ from query.token, got ${nextQuery.token}`,
        );
    }
}

function updateProgress(state: RunningState, fields: Partial<SyncProgress>): RunningState {
    return { ...state, progress: { ...state.progress, ...fields } };
}

function getFailure(error: unknown): SyncFailure {
    return error instanceof NotebookError ? error.failure : classifyFailure(error);
}

function getFinalStatus(failure: SyncFailure | null): Schemas['KindleSyncRequest']['status'] {
    if (!failure) return 'done';
    return failure === 'signedOut' ? 'signed_out' : 'failed';
}
