import type { KeyboardShortcuts } from '@/platform/keyboardShortcuts';

export function createFakeKeyboardShortcuts(): KeyboardShortcuts {
    return {};
}
