import { t } from 'i18next';

import { describeRequestError } from '@/i18n/describeRequestError';
import { hasErrorCode } from '@/services/api/errors';

export function describeSignInError(error: Error | null): string | null {
    if (!error) return null;
    if (hasErrorCode(error, 'invalid_input')) return t('auth.invalidEmail');
    if (hasErrorCode(error, 'invalid_code')) return t('auth.invalidCode');
    if (hasErrorCode(error, 'locked_out')) return t('auth.lockedOut');
    return describeRequestError(error);
}
