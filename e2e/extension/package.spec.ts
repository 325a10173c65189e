import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, test } from '@playwright/test';

import { EXTENSION_DIRECTORY } from '../support/extension/fixtures';

test('the manifest requires access to no site', () => {
    const manifest = JSON.parse(readFileSync(join(EXTENSION_DIRECTORY, 'manifest.json'), 'utf8'));
    expect([...(manifest.host_permissions ?? []), ...(manifest.content_scripts ?? [])]).toEqual([]);
});

for (const path of ['content-scripts/highlighter.js', 'capture.js', 'xObserver.js', 'xRelay.js']) {
    test(`${path} is under 50 KB gzipped`, () => {
        expect(gzipSync(readFileSync(join(EXTENSION_DIRECTORY, path))).length).toBeLessThan(50_000);
    });
}
