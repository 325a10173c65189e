import { t } from 'i18next';

import { describeRequestError } from '@/i18n/describeRequestError';
import { hasErrorCode } from '@/services/api/errors';

const REFUSAL_CODES = [
    'archive_too_large',
    'corrupt_file',
    'drm_protected',
    'empty_file',
    'encrypted_file',
    'markdown_too_large',
    'unsupported_file',
] as const;

export function describeUploadError(error: Error): string {
    const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
    return refusalCode ? t(`uploads.refusals.${refusalCode}`) : describeRequestError(error);
}
