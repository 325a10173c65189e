import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns how many times the app has returned to the foreground since the caller mounted. */
export function useForegroundCount(): number {
    const [foregroundCount, setForegroundCount] = useState(0);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') setForegroundCount((count) => count + 1);
        });
        return () => subscription.remove();
    }, []);
    return foregroundCount;
}
