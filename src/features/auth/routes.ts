import type { RouteDefinitions } from '@/navigation/types';

import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export type AuthParamList = {
    SignIn: undefined;
    SignInCode: { email: string };
};

export const authRoutes: RouteDefinitions<AuthParamList> = {
    SignIn: { component: SignInScreen },
    SignInCode: { component: SignInCodeScreen },
};
