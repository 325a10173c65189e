import type { RouteDefinitions } from '@/navigation/types';

import { PracticeScreen } from './screens/PracticeScreen';
import { ReviewSessionScreen } from './screens/ReviewSessionScreen';

export type ReviewParamList = {
    ReviewSession: undefined;
    Practice: { itemId?: string; tagId?: string; highlightIds?: string[] };
};

export const reviewRoutes: RouteDefinitions<ReviewParamList> = {
    ReviewSession: { component: ReviewSessionScreen },
    Practice: { component: PracticeScreen },
};
