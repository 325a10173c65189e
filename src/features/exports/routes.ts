import type { RouteDefinitions } from '@/navigation/types';

import { ExportScreen } from './screens/ExportScreen';
import { NotionExportScreen } from './screens/NotionExportScreen';

export type ExportsParamList = {
    Export: undefined;
    NotionExport: { tagId?: string };
};

export const exportsRoutes: RouteDefinitions<ExportsParamList> = {
    Export: { component: ExportScreen },
    NotionExport: { component: NotionExportScreen },
};
