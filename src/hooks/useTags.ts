import type { UseQueryResult } from '@tanstack/react-query';

import type { Tag } from '@/services/api/types';
import { listTags } from '@/services/database/tagRepository';

import { useLocalQuery } from './useLocalQuery';

export function useTags(): UseQueryResult<Tag[]> {
    return useLocalQuery({ queryKey: ['tags'], tables: ['tags'], queryFn: listTags });
}
