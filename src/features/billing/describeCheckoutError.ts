import { t } from 'i18next';

import { hasErrorCode, isTransientError } from '@/services/api/errors';

export function describeCheckoutError(error: Error): string {
    if (hasErrorCode(error, 'receipt_in_use')) return t('billing.errors.receiptInUse');
    if (hasErrorCode(error, 'receipt_expired')) return t('billing.errors.receiptExpired');
    if (hasErrorCode(error, 'invalid_receipt')) return t('billing.errors.invalidReceipt');
    if (isTransientError(error)) return t('billing.errors.unconfirmed');
    return t('billing.errors.storeFailure');
}
