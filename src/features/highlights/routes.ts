import type { RouteDefinitions } from '@/navigation/types';

import { HighlightDetailScreen } from './screens/HighlightDetailScreen';

export type HighlightsParamList = {
    HighlightDetail: { highlightId: string };
};

export const highlightsRoutes: RouteDefinitions<HighlightsParamList> = {
    HighlightDetail: { component: HighlightDetailScreen },
};
