import type { KeyboardShortcuts } from '../keyboardShortcuts';

/** React Native reports hardware keys only inside a text field. */
export const keyboardShortcuts: KeyboardShortcuts = {
    isAvailable: false,
    addKeyListener: () => () => undefined,
};
