import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The first of the ten ports that a run uses. The server takes the first four. */
export const API_PORT = Number(process.env.E2E_PORT ?? 18_000);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const INBOUND_SMTP_PORT = API_PORT + 2;
export const DEV_WEB_PORT = API_PORT + 4;
export const PRODUCTION_WEB_PORT = API_PORT + 5;

/** E2E_WEB_URL selects a running Expo dev server in place of the exported dev build. */
export const WEB_URL = process.env.E2E_WEB_URL ?? `http://localhost:${DEV_WEB_PORT}`;
export const PRODUCTION_WEB_URL = `http://localhost:${PRODUCTION_WEB_PORT}`;

/** The API address in the test bundles. Chromium maps it to API_PORT, so any port needs no rebuild. */
export const BUNDLED_API_URL = 'http://api.localhost';

export const LAUNCH_OPTIONS = {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
        '--use-fake-device-for-media-stream',
        // No other host name resolves, so a page can reach only loopback.
        `--host-resolver-rules=MAP api.localhost 127.0.0.1:${API_PORT}, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1`,
    ],
} satisfies LaunchOptions;
