import { getConfiguredApiUrl } from '@/platform/apiUrl';
import { createWebAdapters } from '@/platform/web';

import { registerApp } from './App';

registerApp(createWebAdapters(getConfiguredApiUrl()));
// The build generates this worker. It caches the app, which then opens offline.
void navigator.serviceWorker.register('/service-worker.js');
