import { useEffect, useEffectEvent } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

/** Calls `onSessionEnd` at sign-out. An effect's cleanup would also run when Android closes the app. */
export function useSessionEnd(onSessionEnd: () => void): void {
    const handleSessionEnd = useEffectEvent(onSessionEnd);
    useEffect(
        () =>
            useSessionStore.subscribe(({ services }) => {
                if (!services) handleSessionEnd();
            }),
        [],
    );
}
