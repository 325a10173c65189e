import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** While `isEnabled`, the screen does not lock by itself, which would suspend the app. */
export function useWakeLock(isEnabled: boolean): void {
    const tag = useId();
    useEffect(() => {
        if (!isEnabled) return undefined;
        // A browser may refuse the lock, and then also rejects its release.
        activateKeepAwakeAsync(tag).catch(() => undefined);
        return () => void deactivateKeepAwake(tag).catch(() => undefined);
    }, [isEnabled, tag]);
}
