import type { RouteDefinitions } from '@/navigation/types';

export type SearchParamList = Record<never, undefined>;

export const searchRoutes: RouteDefinitions<SearchParamList> = {};
