export type KeyboardShortcuts = object;
