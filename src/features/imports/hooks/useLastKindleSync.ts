import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { readData } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

/** Returns null if the extension has never synced, and undefined while that is unknown. */
export function useLastKindleSync(): Schemas['KindleSyncResponse'] | null | undefined {
    const { api } = useServices();
    const query = useQuery({
        queryKey: ['lastKindleSync'],
        queryFn: () => readData(api.GET('/imports/kindle-sync')),
    });
    return query.data?.lastSync;
}
