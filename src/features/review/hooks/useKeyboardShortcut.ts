import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/platform/AdaptersContext';

/** Calls `onPress` for each press of `key` while the screen is focused. */
export function useKeyboardShortcut(key: string, onPress: () => void): void {
    const { keyboardShortcuts } = useAdapters();
    const isFocused = useIsFocused();
    const handlePress = useEffectEvent(onPress);
    useEffect(
        () => (isFocused ? keyboardShortcuts.addKeyListener(key, () => handlePress()) : undefined),
        [isFocused, key, keyboardShortcuts],
    );
}
