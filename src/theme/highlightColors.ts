import type { HighlightColor } from '@/services/api/types';

import type { ColorName } from './theme';

/** `fill` goes behind highlighted text; `swatch` is for the picker and the rule beside a quote. */
export const HIGHLIGHT_COLORS: Record<HighlightColor, { fill: ColorName; swatch: ColorName }> = {
    yellow: { fill: 'highlightYellow', swatch: 'swatchYellow' },
    blue: { fill: 'highlightBlue', swatch: 'swatchBlue' },
    green: { fill: 'highlightGreen', swatch: 'swatchGreen' },
    pink: { fill: 'highlightPink', swatch: 'swatchPink' },
};
