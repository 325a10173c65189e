import type { StackNavigationOptions } from '@react-navigation/stack';

import type { RouteDefinitions } from '@/navigation/types';

import type { PracticeScope } from './repositories/practiceRepository';
import { PracticeScreen } from './screens/PracticeScreen';
import { ReviewSessionScreen } from './screens/ReviewSessionScreen';

export type ReviewParamList = {
    /** Today's queue, or the cards of `highlightIds` beyond the quota. */
    ReviewSession: { highlightIds: string[] } | undefined;
    Practice: PracticeScope | undefined;
};

// The back gesture would compete with the swipe that grades a card.
const SESSION_OPTIONS: StackNavigationOptions = { gestureEnabled: false };

export const reviewRoutes: RouteDefinitions<ReviewParamList> = {
    ReviewSession: { component: ReviewSessionScreen, options: SESSION_OPTIONS },
    Practice: { component: PracticeScreen, options: SESSION_OPTIONS },
};
