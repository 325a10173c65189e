import { useEffect, useEffectEvent } from 'react';

/** While `isActive`, calls `onSave` every `intervalMs`, and once more when that ends. */
export function usePeriodicSave(isActive: boolean, intervalMs: number, onSave: () => void): void {
    const handleSave = useEffectEvent(onSave);
    useEffect(() => {
        if (!isActive) return undefined;
        const timer = setInterval(() => handleSave(), intervalMs);
        return () => {
            clearInterval(timer);
            handleSave();
        };
    }, [isActive, intervalMs]);
}
