export type HighlightSharing = object;
