import type { RouteDefinitions } from '@/navigation/types';

import { ReaderScreen } from './screens/ReaderScreen';

export type ReaderParamList = {
    Reader: { itemId: string; highlightId?: string; passageText?: string };
};

export const readerRoutes: RouteDefinitions<ReaderParamList> = {
    Reader: { component: ReaderScreen },
};
