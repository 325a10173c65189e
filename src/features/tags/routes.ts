import type { RouteDefinitions } from '@/navigation/types';

import { TagsScreen } from './screens/TagsScreen';

export type TagsParamList = {
    Tags: undefined;
};

export const tagsRoutes: RouteDefinitions<TagsParamList> = {
    Tags: { component: TagsScreen },
};
