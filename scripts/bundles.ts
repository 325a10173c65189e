import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 50 * 1024 ** 2;
const DEV_SOURCE_PATH = /^\/?(dev|tests|e2e)\//;

interface ExportOptions {
    projectDirectory: string;
    /** Relative to `projectDirectory`. */
    outputDirectory: string;
    platforms: string[];
    apiUrl: string;
    extraArguments?: string[];
}

export function exportBundles({
    projectDirectory,
    outputDirectory,
    platforms,
    apiUrl,
    extraArguments = [],
}: ExportOptions): void {
    const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
    execFileSync(
        'npx',
        [
            'expo',
            'export',
            '--output-dir',
            outputDirectory,
            ...platformArguments,
            ...extraArguments,
        ],
        {
            cwd: projectDirectory,
            env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
            stdio: 'inherit',
        },
    );
}

/** Adds the service worker that caches every file of the web build in `directory`. */
export async function writeServiceWorker(directory: string): Promise<void> {
    await generateSW({
        globDirectory: directory,
        globPatterns: ['**/*'],
        // This replaces the default, which would skip the fonts under assets/node_modules.
        globIgnores: ['**/*.map'],
        maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
        navigateFallback: '/index.html',
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        swDest: path.join(directory, 'service-worker.js'),
    });
}

/** Throws if a source map under `directory` lists a development or test module. */
export function assertNoDevSources(directory: string): void {
    const mapNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
        name.endsWith('.map'),
    );
    if (mapNames.length === 0) throw new Error(`No source maps found in ${directory}`);
    for (const mapName of mapNames) {
        const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')) as {
            sources: string[];
        };
        const devSources = sources.filter((source) => DEV_SOURCE_PATH.test(source));
        if (devSources.length > 0) {
            throw new Error(`Production bundle ${mapName} contains ${devSources.join(', ')}`);
        }
    }
}
