export const TEST_API_URL = 'http://api.localhost';

interface MockResponse {
    status?: number;
    body?: unknown;
}

interface MockRequest {
    body: unknown;
    query: Record<string, string>;
}

type MockRoute = MockResponse | ((request: MockRequest) => MockResponse | Promise<MockResponse>);

/** Answers `fetch` from `routes`, keyed like "POST /auth/code". Other requests get no response. */
export function mockApi(routes: Record<string, MockRoute>) {
    globalThis.fetch = async (input) => {
        const request = input as Request;
        const url = new URL(request.url);
        const route = routes[`${request.method} ${url.pathname}`];
        if (!route) throw new TypeError('Network request failed');

        const text = await request.text();
        const mockRequest = {
            body: text ? JSON.parse(text) : undefined,
            query: Object.fromEntries(url.searchParams),
        };
        const { status = 200, body } =
            typeof route === 'function' ? await route(mockRequest) : route;
        return new Response(body === undefined ? null : JSON.stringify(body), { status });
    };
}

export function buildErrorResponse(status: number, code: string): MockResponse {
    return { status, body: { code, message: code } };
}
