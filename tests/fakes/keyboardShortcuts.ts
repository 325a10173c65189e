import type { KeyboardShortcuts } from '@/platform/keyboardShortcuts';

export interface FakeKeyboardShortcuts extends KeyboardShortcuts {
    pressKey(key: string): void;
}

export function createFakeKeyboardShortcuts(): FakeKeyboardShortcuts {
    const keysByListener = new Map<() => void, string>();
    return {
        isAvailable: true,
        addKeyListener(key, listener) {
            keysByListener.set(listener, key);
            return () => void keysByListener.delete(listener);
        },
        pressKey: (pressedKey) =>
            keysByListener.forEach((key, listener) => key === pressedKey && listener()),
    };
}
