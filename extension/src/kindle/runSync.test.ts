import { ApiError, NetworkError } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';

import type { NotebookQuery } from './notebookClient';
import { runSync, type SyncDependencies } from './runSync';
import { createSyncProgress, INITIAL_KINDLE_STATE, type KindleState } from './syncState';
import {
    buildBooks,
    renderBooks,
    renderNotebookPage,
    SIGN_IN_PAGE,
    type TestBook,
} from '../../testing/notebookPages';

async function syncBooks(
    books: TestBook[],
    state = INITIAL_KINDLE_STATE,
    overrides: Partial<SyncDependencies> = {},
) {
    const queries: NotebookQuery[] = [];
    const requests: Schemas['KindleSyncRequest'][] = [];
    const checkpoints: KindleState[] = [];
    await runSync(
        { ...state, progress: state.progress ?? createSyncProgress('sync-1') },
        {
            async fetchPage(query) {
                queries.push(query);
                return renderNotebookPage(books, query);
            },
            async sendRequest(request) {
                requests.push(request);
                return { highlightCount: 0 };
            },
            saveState: async (checkpoint) => void checkpoints.push(checkpoint),
            isCancelled: async () => false,
            getCurrentTime: () => new Date(2027, 0, 9, 12),
            ...overrides,
        },
    );
    const sentTexts = requests
        .flatMap((request) => request.books ?? [])
        .flatMap((book) => book.highlights.map(({ text }) => text));
    return { queries, requests, sentTexts, checkpoints, state: checkpoints.at(-1)! };
}

it('sends the highlights of every page of every book', async () => {
    const books = buildBooks();
    const { sentTexts } = await syncBooks(books);
    expect(sentTexts).toEqual(books.flatMap(({ rows }) => rows.map(({ text }) => text)));
});

it('downloads only the books whose date changed', async () => {
    const books = buildBooks();
    const { state } = await syncBooks(books);
    books[1]!.annotatedDate = 'Tuesday August 4, 2020';
    const { queries } = await syncBooks(books, state);
    expect(queries.flatMap(({ asin }) => asin ?? [])).toEqual(['B02']);
});

it('finds a highlight that was added later on the day of a sync', async () => {
    const book = { ...buildBooks()[2]!, annotatedDate: 'Saturday January 9, 2027' };
    const { state } = await syncBooks([book]);
    book.rows.push({ text: 'Added in the evening.' });
    expect((await syncBooks([book], state)).sentTexts).toContain('Added in the evening.');
});

it('resumes from each checkpoint with exactly the remaining pages', async () => {
    const { checkpoints, queries } = await syncBooks(buildBooks());
    expect(checkpoints).toHaveLength(queries.length + 2);
    for (const [pageCount, checkpoint] of checkpoints.slice(0, -1).entries()) {
        expect((await syncBooks(buildBooks(), checkpoint)).queries).toEqual(
            queries.slice(pageCount),
        );
    }
});

it('reports status signed_out for a sign-in page', async () => {
    const { requests } = await syncBooks([], undefined, { fetchPage: async () => SIGN_IN_PAGE });
    expect(requests).toEqual([{ syncId: 'sync-1', status: 'signed_out' }]);
});

it.each([
    ['unreachable', new NetworkError('/imports/kindle-sync')],
    ['lapsed', new ApiError(402, 'subscription_required', '')],
    ['unauthorized', new ApiError(401, 'unauthorized', '')],
])('marks no book as synced after failure %s', async (failure, error) => {
    const { state } = await syncBooks(buildBooks(), undefined, {
        sendRequest: () => Promise.reject(error),
    });
    expect([state.lastResult?.failure, state.syncedDates]).toEqual([failure, {}]);
});

it('continues after a book that cannot be read', async () => {
    const fetchPage = async (query: NotebookQuery) =>
        query.asin === 'B01' ? 'Error' : renderNotebookPage(buildBooks(), query);
    const { state } = await syncBooks([], undefined, { fetchPage });
    expect(Object.keys(state.syncedDates)).toEqual(['B02', 'B03']);
});

it('fails when a page links to itself', async () => {
    const { state } = await syncBooks([], undefined, {
        fetchPage: async () => renderBooks([], 'same'),
    });
    expect(state.lastResult?.failure).toBe('notebookUnavailable');
});

it('requests nothing once cancelled', async () => {
    const { queries, requests } = await syncBooks(buildBooks(), undefined, {
        isCancelled: async () => true,
    });
    expect([...queries, ...requests]).toEqual([]);
});
