import type { RouteDefinitions } from '@/navigation/types';

import { ImportGuideScreen } from './screens/ImportGuideScreen';
import { ImportJobScreen } from './screens/ImportJobScreen';
import { ImportScreen } from './screens/ImportScreen';
import type { MethodName, SourceName } from './sources';

export type ImportsParamList = {
    Import: undefined;
    ImportGuide: { source: SourceName; methodName?: MethodName };
    ImportJob: { jobId: string };
};

export const importsRoutes: RouteDefinitions<ImportsParamList> = {
    Import: { component: ImportScreen },
    ImportGuide: { component: ImportGuideScreen },
    ImportJob: { component: ImportJobScreen },
};
