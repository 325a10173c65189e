import { useIsNarrowLayout } from './useIsNarrowLayout';

const MAX_LARGE_LENGTH = 180;
const MAX_MEDIUM_LENGTH = 360;

/** Returns the text variant of a quote that stands alone: the longer `text` is, the smaller. */
export function useQuoteVariant(text: string): 'quoteLarge' | 'quoteMedium' | 'quoteSmall' {
    const isNarrow = useIsNarrowLayout();
    if (text.length <= MAX_LARGE_LENGTH && !isNarrow) return 'quoteLarge';
    return text.length <= MAX_MEDIUM_LENGTH ? 'quoteMedium' : 'quoteSmall';
}
