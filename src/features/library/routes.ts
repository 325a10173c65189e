import type { RouteDefinitions } from '@/navigation/types';

import { ItemDetailScreen } from './screens/ItemDetailScreen';
import { TrashScreen } from './screens/TrashScreen';

export type LibraryParamList = {
    ItemDetail: { itemId: string };
    Trash: undefined;
};

export const libraryRoutes: RouteDefinitions<LibraryParamList> = {
    ItemDetail: { component: ItemDetailScreen },
    Trash: { component: TrashScreen },
};
