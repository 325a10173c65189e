import type { RouteDefinitions } from '@/navigation/types';

import { TopicScreen } from './screens/TopicScreen';
import type { Topic } from './types';

export type SearchParamList = {
    Topic: { topic: Topic };
};

export const searchRoutes: RouteDefinitions<SearchParamList> = {
    Topic: { component: TopicScreen },
};
