import { t } from 'i18next';

export interface TextLimits {
    /** In code points, as the server counts. */
    maxLength: number;
    isRequired?: boolean;
}

/** Returns a sentence for the user if `text` is outside `limits`, or else null. */
export function describeLengthError(
    text: string,
    { maxLength, isRequired }: TextLimits,
): string | null {
    if (isRequired && text === '') return t('common.textRequired');
    if ([...text].length > maxLength) return t('common.textTooLong', { limit: maxLength });
    return null;
}
