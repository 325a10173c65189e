import type { RouteDefinitions } from '@/navigation/types';

import { TagDetailScreen } from './screens/TagDetailScreen';
import { TagsScreen } from './screens/TagsScreen';

export type TagsParamList = {
    Tags: undefined;
    TagDetail: { tagId: string };
};

export const tagsRoutes: RouteDefinitions<TagsParamList> = {
    Tags: { component: TagsScreen },
    TagDetail: { component: TagDetailScreen },
};
