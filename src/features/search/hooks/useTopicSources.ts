import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type ItemSummary, listItemSummaries } from '@/services/database/itemRepository';

import type { Topic } from '../types';

/** Returns the first `sourceCount` items of `topic`, or none while they load. */
export function useTopicSources(topic: Topic, sourceCount: number): ItemSummary[] {
    const itemIds = topic.itemIds.slice(0, sourceCount);
    const query = useLocalQuery({
        queryKey: ['topicSources', itemIds],
        tables: ['items'],
        queryFn: (database) => listItemSummaries(database, itemIds),
    });
    return query.data ?? [];
}
