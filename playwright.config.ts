import { defineConfig } from '@playwright/test';

import {
    API_PORT,
    API_URL,
    LAUNCH_OPTIONS,
    PRODUCTION_WEB_URL,
    WEB_URL,
} from './e2e/support/environment';

export default defineConfig({
    outputDir: `test-results/${API_PORT}`,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: WEB_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: LAUNCH_OPTIONS,
    },
    projects: [
        // The app's sync code in Node, without a browser.
        { name: 'sync', testDir: 'e2e/sync' },
        { name: 'flows', testDir: 'e2e/flows' },
        // The production web build, with its service worker and without fakes.
        { name: 'production', testDir: 'e2e/production', use: { baseURL: PRODUCTION_WEB_URL } },
        { name: 'extension', testDir: 'e2e/extension' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
        { name: 'benchmark', testDir: 'benchmarks/app', use: { baseURL: PRODUCTION_WEB_URL } },
    ],
    webServer: [
        {
            command:
                'poetry -C server run python -m dev --temporary --only api worker inbound-mail mailbox',
            url: `${API_URL}/health`,
            env: {
                API_PORT: String(API_PORT),
                WEB_URL,
                // The server's requests to these services get a 404 from itself, on loopback.
                YOUTUBE_URL: API_URL,
                YOUTUBE_THUMBNAIL_URL: API_URL,
                X_OEMBED_URL: `${API_URL}/oembed`,
            },
            timeout: 180_000,
            stdout: 'pipe',
            gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
        },
        {
            command: 'tsx e2e/support/serveWebBuilds.ts',
            port: Number(new URL(PRODUCTION_WEB_URL).port),
        },
    ],
});
