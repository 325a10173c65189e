import type { RouteDefinitions } from '@/navigation/types';

import { ApiTokensScreen } from './screens/ApiTokensScreen';

export type TokensParamList = {
    ApiTokens: undefined;
};

export const tokensRoutes: RouteDefinitions<TokensParamList> = {
    ApiTokens: { component: ApiTokensScreen },
};
