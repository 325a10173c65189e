import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useUser } from '@/hooks/useUser';

interface LapseExplanation {
    /** Undefined while it is being read. */
    isDismissed: boolean | undefined;
    dismissExplanation: () => void;
}

/** Remembers on this device that the user has read why their latest period of access ended. */
export function useLapseExplanation(): LapseExplanation {
    const { id, subscriptionExpiresAt, trialEndsAt } = useUser();
    const storageKey = `explainedLapse:${id}`;
    const lapsedAt = subscriptionExpiresAt ?? trialEndsAt;
    const { data: isDismissed, refetch } = useQuery({
        queryKey: [storageKey, lapsedAt],
        queryFn: async () => (await AsyncStorage.getItem(storageKey)) === lapsedAt,
    });
    const { mutate: dismissExplanation } = useMutation({
        mutationFn: () => AsyncStorage.setItem(storageKey, lapsedAt),
        onSuccess: () => refetch(),
    });
    return { isDismissed, dismissExplanation };
}
