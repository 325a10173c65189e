import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** For navigation from code outside the component tree. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
