import { resolve } from 'node:path';

import { test as baseTest, chromium, expect, type Page } from '@playwright/test';

import { connectExtension } from './pages';
import { type Sites, startSites } from './sites';
import { type Account, createAccount } from '../accounts';
import { LAUNCH_OPTIONS } from '../environment';

export const EXTENSION_DIRECTORY = resolve('extension/.output/chrome-mv3');

interface ExtensionFixtures {
    sites: Sites;
    /** The options page, which opens on installation. */
    optionsPage: Page;
    /** An empty account to which the extension is connected. */
    account: Account;
}

/** Runs each test in a new browser profile that has the release build of the extension. */
export const test = baseTest.extend<ExtensionFixtures>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    sites: async ({}, provide) => {
        const sites = await startSites();
        await provide(sites);
        sites.stopServers();
    },
    context: async ({ sites }, provide) => {
        const rulesFlag = '--host-resolver-rules=';
        const context = await chromium.launchPersistentContext('', {
            ...LAUNCH_OPTIONS,
            args: [
                ...LAUNCH_OPTIONS.args.map((argument) =>
                    argument.replace(rulesFlag, `${rulesFlag}${sites.resolverRules}, `),
                ),
                // The stand-in sites have a self-signed certificate.
                '--ignore-certificate-errors',
                `--disable-extensions-except=${EXTENSION_DIRECTORY}`,
                `--load-extension=${EXTENSION_DIRECTORY}`,
            ],
        });
        await provide(context);
        await context.close();
    },
    optionsPage: async ({ context }, provide) => {
        const findOptionsPage = () =>
            context.pages().find((page) => page.url().endsWith('/options.html'));
        await expect.poll(findOptionsPage).toBeDefined();
        await provide(findOptionsPage()!);
    },
    // Chrome reuses a blank tab for the options page, so `page` is opened after it.
    page: async ({ optionsPage }, provide) => provide(await optionsPage.context().newPage()),
    account: async ({ optionsPage }, provide) => {
        const account = await createAccount();
        await connectExtension(optionsPage, account);
        await provide(account);
    },
});
