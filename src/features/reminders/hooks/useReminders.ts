import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { navigationRef } from '@/navigation/navigationRef';
import { useAdapters } from '@/platform/AdaptersContext';

import { useForegroundCount } from './useForegroundCount';
import { useLocalReminders } from './useLocalReminders';
import { useNotificationPermission } from './useNotificationPermission';
import { usePermissionPrompt } from './usePermissionPrompt';
import { usePushMode } from './usePushMode';
import { usePushRegistration } from './usePushRegistration';
import { claimReminderDevice } from '../reminderDevice';

/** Runs this device's part of the daily reminder while a user is signed in. */
export function useReminders(): void {
    const { notifications } = useAdapters();
    const { store, syncScheduler } = useServices();
    const { permission, refreshPermission } = useNotificationPermission();
    const foregroundCount = useForegroundCount();
    const pushMode = usePushMode(permission === 'granted');
    const { mutate: claimDevice } = useMutation({
        async mutationFn() {
            // The sync comes first, because another phone may have changed reminderDeviceId.
            await syncScheduler.requestSync();
            await store.writeRecords(claimReminderDevice);
        },
    });

    usePermissionPrompt();
    useLocalReminders(pushMode);
    usePushRegistration(pushMode === 'server');
    useEffect(() => notifications.addOpenListener(openReview), [notifications]);

    // The user may have changed the permission in the system's settings.
    useEffect(() => void refreshPermission(), [foregroundCount, refreshPermission]);

    useEffect(() => {
        if (permission === 'granted') claimDevice();
    }, [claimDevice, foregroundCount, permission]);
}

function openReview(): void {
    navigationRef.navigate('Home', { screen: 'Review' }, { pop: true });
}
