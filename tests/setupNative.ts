/** Replaces the native modules that have no implementation under Jest. */
import '@/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';

import { resetNetworkState } from './fakes/network';
import { mockApi } from './mockApi';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
}));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
}));
jest.mock('expo-network', () => jest.requireActual('./fakes/network'));
jest.mock('socket.io-client', () => ({ io: () => ({ on: jest.fn(), disconnect: jest.fn() }) }));

// React Navigation and the bottom sheet log these on every render under Jest.
const LIBRARY_WARNING = /InteractionManager has been deprecated|find the scrollable node handle/;
const logWarning = console.warn;
console.warn = (...values) => {
    if (!LIBRARY_WARNING.test(String(values[0]))) logWarning(...values);
};

// The preset reports version 0, for which Paper selects an unsupported animation driver.
Platform.constants.reactNativeVersion.minor = Number(reactNativeVersion.split('.')[1]);

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
    jest.useFakeTimers();
    mockApi({});
    resetNetworkState();
    await AsyncStorage.clear();
});
