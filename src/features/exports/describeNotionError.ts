import { t } from 'i18next';

import { describeRequestError } from '@/i18n/describeRequestError';
import { hasErrorCode } from '@/services/api/errors';

const ERROR_CODES = [
    'invalid_token',
    'page_unavailable',
    'request_refused',
    'notion_unavailable',
    'conflict',
] as const;

export function describeNotionError(error: Error): string {
    const code = ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
    return code ? t(`exports.notion.errors.${code}`) : describeRequestError(error);
}
