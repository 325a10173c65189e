import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type FC, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SheetHost } from '@/components/SheetHost';
import { authRoutes } from '@/features/auth/routes';
import { AccountEffects } from '@/shell/AccountEffects';
import { useAppTheme } from '@/theme/theme';

import { navigationRef } from './navigationRef';
import { type RootStackParamList, signedInRoutes } from './routes';
import type { RouteDefinition } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export const RootNavigator: FC<{ isSignedIn: boolean }> = ({ isSignedIn }) => {
    const { colors, scheme } = useAppTheme();
    const isMotionReduced = useReducedMotion();
    const [isReady, setIsReady] = useState(false);
    const routes: Record<string, RouteDefinition> = isSignedIn ? signedInRoutes : authRoutes;
    const navigationTheme = {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
    };

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
            onReady={() => setIsReady(true)}
        >
            <SheetHost>
                <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
                    {Object.entries(routes).map(([name, { component, options }]) => (
                        <Stack.Screen
                            key={name}
                            name={name as keyof RootStackParamList}
                            component={component}
                            options={isMotionReduced ? { ...options, animation: 'fade' } : options}
                        />
                    ))}
                </Stack.Navigator>
                {isSignedIn && isReady && <AccountEffects />}
            </SheetHost>
        </NavigationContainer>
    );
};
