const MAX_LARGE_LENGTH = 180;
const MAX_MEDIUM_LENGTH = 360;

/** Returns the text variant of a quote that stands alone: the longer `text` is, the smaller. */
export function getQuoteVariant(text: string): 'quoteLarge' | 'quoteMedium' | 'quoteSmall' {
    if (text.length <= MAX_LARGE_LENGTH) return 'quoteLarge';
    return text.length <= MAX_MEDIUM_LENGTH ? 'quoteMedium' : 'quoteSmall';
}
