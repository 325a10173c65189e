import type { RouteDefinitions } from '@/navigation/types';

import { ExportScreen } from './screens/ExportScreen';

export type ExportsParamList = {
    Export: undefined;
};

export const exportsRoutes: RouteDefinitions<ExportsParamList> = {
    Export: { component: ExportScreen },
};
