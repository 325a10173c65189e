import type { RouteDefinitions } from '@/navigation/types';

import { ImportScreen } from './screens/ImportScreen';

export type ImportsParamList = {
    Import: undefined;
};

export const importsRoutes: RouteDefinitions<ImportsParamList> = {
    Import: { component: ImportScreen },
};
