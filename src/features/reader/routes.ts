import type { RouteDefinitions } from '@/navigation/types';

import { ReaderScreen } from './screens/ReaderScreen';

export type ReaderParamList = {
    Reader: { itemId: string; highlightId?: string; passageText?: string };
};

export const readerRoutes: RouteDefinitions<ReaderParamList> = {
    // By default, iOS's back swipe starts within 50 points of the edge, where text is selected.
    Reader: { component: ReaderScreen, options: { gestureResponseDistance: 16 } },
};
