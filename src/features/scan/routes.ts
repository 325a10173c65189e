import type { RouteDefinitions } from '@/navigation/types';

import { ScanScreen } from './screens/ScanScreen';

export type ScanParamList = {
    Scan: { itemId?: string };
};

export const scanRoutes: RouteDefinitions<ScanParamList> = {
    Scan: { component: ScanScreen },
};
