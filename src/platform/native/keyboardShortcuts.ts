import type { KeyboardShortcuts } from '../keyboardShortcuts';

export const keyboardShortcuts: KeyboardShortcuts = {};
