import createClient, { type Client } from 'openapi-fetch';

import { NetworkError, parseApiError } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

export interface ApiConnection {
    apiUrl: string;
    /** A session token or a personal token. Public routes need none. */
    token?: string;
}

export function getAuthorizationHeaders({ token }: ApiConnection): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Creates a typed client whose calls reject with ApiError or NetworkError. */
export function createApiClient(connection: ApiConnection): ApiClient {
    return createClient<paths>({
        baseUrl: connection.apiUrl,
        headers: getAuthorizationHeaders(connection),
        fetch: sendRequest,
    });
}

/** Returns the body of a successful call, for routes that have one. */
export async function readData<Data>(
    call: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
    const { data, response } = await call;
    if (data === undefined) {
        throw new Error(`The response from ${response.url} has no body`);
    }
    return data;
}

/** Like `fetch`, with a timeout. It rejects with ApiError or NetworkError. */
export async function sendRequest(request: Request): Promise<Response> {
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
    const response = await fetch(request, { signal }).catch((error: unknown) => {
        throw new NetworkError(request.url, error);
    });
    if (!response.ok) {
        throw parseApiError(response.status, await response.text());
    }
    return response;
}
