import { ApiError } from '@/services/api/errors';

import { classifyFailure } from './failures';

it.each([
    [401, 'unauthorized', 'unauthorized'],
    [401, 'unexpected_response', 'unreachable'],
    [402, 'subscription_required', 'lapsed'],
    [413, 'unexpected_response', 'rejected'],
    [422, 'invalid_input', 'rejected'],
    [429, 'too_many_requests', 'unreachable'],
    [500, 'internal_error', 'rejected'],
    [503, 'unavailable', 'unreachable'],
])('classifies status %d with code %s as %s', (status, code, expected) => {
    expect(classifyFailure(new ApiError(status, code, ''))).toBe(expected);
});
