import { ApiError, hasErrorCode, isTransientError } from '@/services/api/errors';

export type RequestFailure = 'unreachable' | 'unauthorized' | 'lapsed' | 'rejected';

export function classifyFailure(error: unknown): RequestFailure {
    if (hasErrorCode(error, 'unauthorized')) return 'unauthorized';
    if (hasErrorCode(error, 'subscription_required')) return 'lapsed';
    // These can recur for one request, which must not block the queue. An outage is 502 to 504.
    if (error instanceof ApiError && [413, 500].includes(error.status)) return 'rejected';
    const isRetryable =
        isTransientError(error) ||
        hasErrorCode(error, 'too_many_requests') ||
        hasErrorCode(error, 'unexpected_response');
    return isRetryable ? 'unreachable' : 'rejected';
}
