import { z } from 'zod/mini';

/** A response with an error status. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string;

    constructor(status: number, code: string, message: string) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
    }
}

/** A request that received no response. */
export class NetworkError extends Error {
    constructor(url: string, cause?: unknown) {
        super(`No response from ${url}`, { cause });
        this.name = 'NetworkError';
    }
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export function parseApiError(status: number, body: string): ApiError {
    try {
        const { code, message } = errorBodySchema.parse(JSON.parse(body));
        return new ApiError(status, code, message);
    } catch {
        // A proxy or captive portal answered in place of the server.
        return new ApiError(status, 'unexpected_response', `Unexpected body with status ${status}`);
    }
}

export function hasErrorCode(error: unknown, code: string): boolean {
    return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
    return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}
