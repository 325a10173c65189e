import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { pressButton } from '../support/app';
import { test } from '../support/extension/fixtures';
import {
    createToken,
    enableFeature,
    listGrantedOrigins,
    readStorage,
    revokeTokens,
    submitCredentials,
} from '../support/extension/pages';

test('an unknown token gets an inline error', async ({ optionsPage }) => {
    await submitCredentials(optionsPage, 'mgt_unknown');
    await expect(optionsPage.getByLabel('Personal token')).toHaveAccessibleDescription(
        /isn’t valid/,
    );
});

test('an unreachable server gets an inline error', async ({ optionsPage, sites }) => {
    sites.isApiReachable = false;
    await submitCredentials(optionsPage, 'mgt_unknown');
    await expect(optionsPage.getByLabel('Server address')).toHaveAccessibleDescription(
        /Can’t reach/,
    );
});

test('reconnecting refuses the token of another account', async ({ optionsPage, account }) => {
    await revokeTokens(account);
    await optionsPage.reload();
    await submitCredentials(optionsPage, (await createToken(await createAccount())).secret);
    await expect(optionsPage.getByLabel('Personal token')).toHaveAccessibleDescription(
        /another account/,
    );
});

test('a feature holds its host permission only while it is on', async ({
    optionsPage,
    account: _,
}) => {
    expect(await listGrantedOrigins(optionsPage)).toEqual([]);
    await enableFeature(optionsPage, 'X bookmarks');
    expect(await listGrantedOrigins(optionsPage)).toEqual(['https://x.com/*']);
    await optionsPage.getByRole('switch', { name: 'X bookmarks' }).click();
    await expect.poll(() => listGrantedOrigins(optionsPage)).toEqual([]);
});

test('disconnecting deletes all stored data and host permissions', async ({
    optionsPage,
    account: _,
}) => {
    await enableFeature(optionsPage, 'X bookmarks');
    await pressButton(optionsPage, 'Disconnect');
    await expect.poll(() => readStorage(optionsPage, 'local')).toEqual({});
    await expect.poll(() => listGrantedOrigins(optionsPage)).toEqual([]);
});
