import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { FC } from 'react';
import { Portal } from 'react-native-paper';

import { navigationRef } from '@/navigation/navigationRef';
import type { Adapters } from '@/platform/adapters';
import { createAccountServices } from '@/services/accountServices';
import { getUser } from '@/services/database/userRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { AccountProvider } from '@/shell/AccountProvider';
import { AppFrame } from '@/shell/AppFrame';

import { createTestAdapters } from './adapters';
import { createTestStore } from './records';

const Stack = createStackNavigator();

interface RenderScreenOptions {
    store?: RecordStore;
    params?: object;
    adapters?: Partial<Adapters>;
}

/**
 * Renders one screen for a signed-in user on real SQLite. No other route exists, so `onNavigate`
 * receives each attempt to leave as `(routeName, params)`, and going back as `('GO_BACK')`.
 */
export async function renderScreen(Screen: FC, options: RenderScreenOptions = {}) {
    const store = options.store ?? (await createTestStore());
    const adapters = createTestAdapters(options.adapters);
    const connection = { apiUrl: adapters.apiUrl, token: 'session-token' };
    const services = createAccountServices(store, await getUser(store.database), connection);
    const onNavigate = jest.fn();

    render(
        <AppFrame adapters={adapters}>
            <AccountProvider services={services}>
                <NavigationContainer
                    ref={navigationRef}
                    onUnhandledAction={({ type, payload = {} }) => {
                        const { name = type, params } = payload as {
                            name?: string;
                            params?: object;
                        };
                        return params ? onNavigate(name, params) : onNavigate(name);
                    }}
                >
                    <Portal.Host>
                        <Stack.Navigator screenOptions={{ headerShown: false }}>
                            <Stack.Screen
                                name="ScreenUnderTest"
                                component={Screen}
                                initialParams={options.params}
                            />
                        </Stack.Navigator>
                    </Portal.Host>
                </NavigationContainer>
            </AccountProvider>
        </AppFrame>,
    );
    await advanceTime(100);
    return { store, services, adapters, onNavigate, user: userEvent.setup() };
}

/** Runs the timers and promises of the next `durationMs`, and renders their results. */
export function advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
