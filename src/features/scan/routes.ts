import type { RouteDefinitions } from '@/navigation/types';

import { ScanScreen } from './screens/ScanScreen';

export type ScanParamList = {
    Scan: { itemId?: string };
};

export const scanRoutes: RouteDefinitions<ScanParamList> = {
    // The swipe that goes back would conflict with selecting lines.
    Scan: { component: ScanScreen, options: { gestureEnabled: false } },
};
