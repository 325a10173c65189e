import { createWebAdapters } from '@/platform/web';

import { registerApp } from '../App';
import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './fakes/billing';
import { createFakeTextRecognizer } from './fakes/textRecognizer';

registerApp({
    ...createWebAdapters(getDevApiUrl(location.hostname)),
    billing: createFakeBilling(),
    textRecognizer: createFakeTextRecognizer(),
});
