import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ReaderChannel } from '../readerChannel';
import { usePageMessage } from './usePageMessage';

/** Whether the bars show. Scrolling down hides them; a tap, scrolling up or the end shows them. */
export function useBarVisibility(channel: ReaderChannel): boolean {
    const [isVisible, setIsVisible] = useState(true);
    usePageMessage(channel, 'tap', () => setIsVisible(!isVisible));
    usePageMessage(channel, 'location', ({ isAtEnd, scrollDirection }) => {
        if (isAtEnd || scrollDirection) setIsVisible(isAtEnd || scrollDirection === 'up');
    });
    return useIsScreenReaderEnabled() || isVisible;
}

function useIsScreenReaderEnabled(): boolean {
    const [isEnabled, setIsEnabled] = useState(false);
    useEffect(() => {
        // A browser cannot detect a screen reader, so react-native-web always reports one.
        if (Platform.OS === 'web') return undefined;
        void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
        const subscription = AccessibilityInfo.addEventListener(
            'screenReaderChanged',
            setIsEnabled,
        );
        return () => subscription.remove();
    }, []);
    return isEnabled;
}
