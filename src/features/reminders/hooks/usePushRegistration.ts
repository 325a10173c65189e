import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useAdapters } from '@/platform/AdaptersContext';

import { useForegroundCount } from './useForegroundCount';
import { useSessionEnd } from './useSessionEnd';

/** While `isEnabled`, registers the push token, again on each foreground because it can change. */
export function usePushRegistration(isEnabled: boolean): void {
    const { notifications } = useAdapters();
    const { api } = useServices();
    const isOnline = useIsOnline();
    const foregroundCount = useForegroundCount();
    const { mutate: registerDevice } = useMutation({
        mutationFn: async () =>
            api.POST('/devices', { body: { token: await notifications.getPushToken() } }),
    });
    const { mutate: deleteToken } = useMutation({
        mutationFn: () => notifications.deletePushToken(),
    });

    useEffect(() => {
        if (isEnabled && isOnline) registerDevice();
    }, [foregroundCount, isEnabled, isOnline, registerDevice]);
    useSessionEnd(() => isEnabled && deleteToken());
}
