import type { RouteDefinitions } from '@/navigation/types';

import { BlockedSendersScreen } from './screens/BlockedSendersScreen';
import { NewsletterInboxScreen } from './screens/NewsletterInboxScreen';

export type NewslettersParamList = {
    NewsletterInbox: undefined;
    BlockedSenders: undefined;
};

export const newslettersRoutes: RouteDefinitions<NewslettersParamList> = {
    NewsletterInbox: { component: NewsletterInboxScreen },
    BlockedSenders: { component: BlockedSendersScreen },
};
