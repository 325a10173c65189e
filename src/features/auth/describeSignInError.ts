import { t } from 'i18next';

import { describeRequestError } from '@/i18n/describeRequestError';
import { hasErrorCode, isTransientError } from '@/services/api/errors';

export function describeSignInError(error: Error | null): string | null {
    if (!error) return null;
    if (hasErrorCode(error, 'invalid_input')) return t('auth.invalidEmail');
    if (hasErrorCode(error, 'invalid_code')) return t('auth.invalidCode');
    if (hasErrorCode(error, 'locked_out')) return t('auth.lockedOut');
    return describeRequestError(error);
}

export function describeProviderError(error: Error): string {
    if (hasErrorCode(error, 'email_unverified')) return t('auth.providers.unverifiedEmail');
    return isTransientError(error) ? describeRequestError(error) : t('auth.providers.failed');
}
