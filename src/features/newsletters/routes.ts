import type { RouteDefinitions } from '@/navigation/types';

import { NewsletterInboxScreen } from './screens/NewsletterInboxScreen';

export type NewslettersParamList = {
    NewsletterInbox: undefined;
};

export const newslettersRoutes: RouteDefinitions<NewslettersParamList> = {
    NewsletterInbox: { component: NewsletterInboxScreen },
};
