import { t } from 'i18next';

import { ApiError, NetworkError } from '@/services/api/errors';

/** Returns a sentence for the user about a failed request that has no more specific message. */
export function describeRequestError(error: unknown): string {
    if (error instanceof NetworkError) return t('common.requestErrors.network');
    switch (error instanceof ApiError ? error.status : null) {
        case 402:
            return t('common.requestErrors.subscription');
        case 413:
            return t('common.requestErrors.tooLarge');
        case 429:
            return t('common.requestErrors.rateLimited');
        default:
            return t('common.requestErrors.unknown');
    }
}
