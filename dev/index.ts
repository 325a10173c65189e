import Constants from 'expo-constants';

import { createNativeAdapters } from '@/platform/native';

import { registerApp } from '../App';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './fakes/billing';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

registerApp({ ...createNativeAdapters(getDevApiUrl(hostname)), billing: createFakeBilling() });
