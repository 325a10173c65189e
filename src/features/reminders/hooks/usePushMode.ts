import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

const STORAGE_KEY = 'pushMode';

export type PushMode = Schemas['ReminderConfigResponse']['pushMode'];

/** Returns who delivers push reminders. While the server is unreachable, its last answer applies. */
export function usePushMode(isEnabled: boolean): PushMode | undefined {
    const { api } = useServices();
    const query = useQuery({
        queryKey: ['pushMode'],
        enabled: isEnabled,
        async queryFn(): Promise<PushMode> {
            const config = await readData(api.GET('/reminders/config')).catch(() => null);
            if (config) await AsyncStorage.setItem(STORAGE_KEY, config.pushMode);
            return (await AsyncStorage.getItem(STORAGE_KEY)) === 'server' ? 'server' : 'local';
        },
    });
    return query.data;
}
