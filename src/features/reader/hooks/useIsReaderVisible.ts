import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';

/** False while another screen covers the reader or the app is in the background. */
export function useIsReaderVisible(): boolean {
    const [isAppActive, setIsAppActive] = useState(true);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            setIsAppActive(state === 'active'),
        );
        return () => subscription.remove();
    }, []);
    return useIsScreenFocused() && isAppActive;
}
