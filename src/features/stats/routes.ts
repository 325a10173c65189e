import type { RouteDefinitions } from '@/navigation/types';

import { StatsScreen } from './screens/StatsScreen';

export type StatsParamList = {
    Stats: undefined;
};

export const statsRoutes: RouteDefinitions<StatsParamList> = {
    Stats: { component: StatsScreen },
};
