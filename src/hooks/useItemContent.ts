import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Item } from '@/services/api/types';
import type { ItemContent } from '@/services/downloads/downloadManager';

import { useDownloadManager } from './useDownloadManager';

/**
 * Returns the stored content of `item`, or else downloads and keeps it. The error is a
 * NetworkError when there is neither a copy nor a connection.
 */
export function useItemContent(item: Item): UseQueryResult<ItemContent> {
    const downloadManager = useDownloadManager();
    return useQuery({
        queryKey: ['itemContent', item.id, item.contentUpdatedAt],
        queryFn: () => downloadManager.openContent(item),
        enabled: item.contentUpdatedAt !== null,
        // The open version stays on screen while a newer one of the same item loads.
        placeholderData: (content, query) =>
            query?.queryKey.includes(item.id) ? content : undefined,
        retry: false,
        staleTime: Infinity,
        // A cached result would refer to files that the user can remove.
        gcTime: 0,
    });
}
