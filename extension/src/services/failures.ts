import { ApiError, hasErrorCode, isTransientError } from '@/services/api/errors';

export type RequestFailure = 'unreachable' | 'unauthorized' | 'lapsed' | 'rejected';

export function classifyFailure(error: unknown): RequestFailure {
    if (hasErrorCode(error, 'unauthorized')) return 'unauthorized';
    if (hasErrorCode(error, 'subscription_required')) return 'lapsed';
    // A proxy's own 413 has no JSON body, but repeating that request cannot succeed.
    if (error instanceof ApiError && error.status === 413) return 'rejected';
    const isRetryable =
        isTransientError(error) ||
        hasErrorCode(error, 'too_many_requests') ||
        hasErrorCode(error, 'unexpected_response');
    return isRetryable ? 'unreachable' : 'rejected';
}
