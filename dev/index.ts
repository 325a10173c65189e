import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from '@/platform/native';

import { registerApp } from '../App';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './fakes/billing';
import { createFakeTextRecognizer } from './fakes/textRecognizer';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const nativeAdapters = createNativeAdapters(getDevApiUrl(hostname));

registerApp({
    ...nativeAdapters,
    billing: createFakeBilling(),
    // Expo Go does not include ML Kit.
    textRecognizer: isRunningInExpoGo()
        ? createFakeTextRecognizer()
        : nativeAdapters.textRecognizer,
});
