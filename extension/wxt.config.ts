import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { defineConfig } from 'wxt';

import { OVERLAY_FONTS } from './src/highlighter/fonts';
import { manifest as strings } from './src/i18n/en.json';

const { resolve: resolveModule } = createRequire(import.meta.url);

export default defineConfig({
    srcDir: 'src',
    manifestVersion: 3,
    imports: false,
    alias: { '@reader': '../reader' },
    // The sources include files outside this directory, so stores get an archive of the repository.
    zip: { zipSources: false },
    // React libraries start with "use client", which has no meaning without server components.
    vite: () => ({ build: { rolldownOptions: { checks: { moduleLevelDirective: false } } } }),
    hooks: {
        // WXT points "@" at srcDir. Here it means the app's source, as in the rest of the repository.
        'config:resolved': ({ config }) => {
            config.alias['@'] = resolve(config.root, '../src');
        },
        'build:publicAssets': (_wxt, files) => {
            for (const { module, path } of OVERLAY_FONTS) {
                files.push({ absoluteSrc: resolveModule(module), relativeDest: path });
            }
        },
        'prepare:publicPaths': (_wxt, paths) => {
            paths.push(...OVERLAY_FONTS.map(({ path }) => path));
        },
    },
    manifest: ({ browser }) => ({
        name: strings.name,
        description: strings.description,
        permissions: [
            'activeTab',
            'alarms',
            'contextMenus',
            'scripting',
            'storage',
            'unlimitedStorage',
        ],
        optional_host_permissions: ['*://*/*'],
        commands: {
            savePage: { description: strings.savePage, suggested_key: { default: 'Alt+Shift+S' } },
            highlightSelection: {
                description: strings.highlightSelection,
                suggested_key: { default: 'Alt+Shift+H' },
            },
        },
        web_accessible_resources: [
            {
                resources: ['fonts/*'],
                matches: ['*://*/*'],
                // Sites could otherwise detect the extension. Other browsers always use a random URL.
                ...(browser === 'chrome' && { use_dynamic_url: true }),
            },
        ],
        // Firefox's default policy upgrades requests to HTTPS, which a local server does not support.
        content_security_policy: { extension_pages: "script-src 'self'; object-src 'self'" },
        ...(browser === 'chrome' && { minimum_chrome_version: '140' }),
        ...(browser === 'firefox' && {
            browser_specific_settings: {
                gecko: {
                    id: '{6f1d3c52-8a47-4b0e-9d15-2c7e5ab4f9d3}',
                    strict_min_version: '142.0',
                    data_collection_permissions: {
                        required: ['authenticationInfo', 'browsingActivity', 'websiteContent'],
                    },
                },
            },
        }),
        ...(browser === 'safari' && {
            browser_specific_settings: { safari: { strict_min_version: '18.0' } },
        }),
    }),
});
