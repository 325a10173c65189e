import { t } from 'i18next';

import messages from './en/fetchErrors.json';

const isKnownCode = (code: string): code is keyof typeof messages => code in messages;

/** Returns a sentence for the user about `code`, the `fetchError` of an item. */
export function describeFetchError(code: string | null): string {
    return t(`fetchErrors.${code !== null && isKnownCode(code) ? code : 'unknown'}`);
}
