import type { HighlightSharing } from '../highlightSharing';

export const highlightSharing: HighlightSharing = {};
