import { type AmazonStore, getNotebookUrl } from './amazonStores';

// Chrome terminates a service worker whose request takes 30 seconds.
const REQUEST_TIMEOUT_MS = 25_000;

export type NotebookQuery = Record<string, string>;
export type NotebookFailure = 'signedOut' | 'notebookUnavailable';

export class NotebookError extends Error {
    readonly failure: NotebookFailure;

    constructor(failure: NotebookFailure, message: string) {
        super(message);
        this.name = 'NotebookError';
        this.failure = failure;
    }
}

/** Returns the HTML of a notebook page, read with the browser's own Amazon session. */
export async function fetchNotebookPage(store: AmazonStore, query: NotebookQuery): Promise<string> {
    const url = getNotebookUrl(store, query);
    const throwUnavailableError = (): never => {
        throw new NotebookError('notebookUnavailable', `GET ${url} failed`);
    };
    const response = await fetch(url, {
        credentials: 'include',
        cache: 'no-store',
        // The sign-in pages are on another host, for which the extension has no permission.
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(throwUnavailableError);
    if (response.type === 'opaqueredirect' || response.status === 401) {
        throw new NotebookError('signedOut', `${url} requires authentication`);
    }
    if (!response.ok) throwUnavailableError();
    return response.text().catch(throwUnavailableError);
}
