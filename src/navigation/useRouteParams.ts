import { useRoute } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Returns the parameters of the enclosing screen, whose route name is `Name`. */
export function useRouteParams<Name extends keyof RootStackParamList>(): RootStackParamList[Name] {
    return useRoute().params as RootStackParamList[Name];
}
