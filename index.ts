import { getConfiguredApiUrl } from '@/platform/apiUrl';
import { createNativeAdapters } from '@/platform/native';

import { registerApp } from './App';

registerApp(createNativeAdapters(getConfiguredApiUrl()));
