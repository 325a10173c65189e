import type { Page } from '@playwright/test';

import { pressButton } from './app';
import { BUNDLED_API_URL } from './environment';
import { openMoreRow } from './moreTab';

export async function openSettingsRow(page: Page, label: string) {
    await openMoreRow(page, 'Settings');
    await pressButton(page, new RegExp(`^${label}`));
}

export function pressSheetButton(page: Page, name: string) {
    return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Creates a token on the API tokens screen and returns its secret, leaving the sheet open. */
export async function submitNewToken(page: Page, name: string) {
    await pressButton(page, 'New token');
    await page.getByLabel('Token name').fill(name);
    await pressButton(page, 'Create token');
    return page.getByText(/^mgt_/).innerText();
}

/** Answers the app's requests for `path` in place of the server. */
export function stubApiResponse(page: Page, path: string, json: object, status = 200) {
    return page.route(BUNDLED_API_URL + path, (route) => route.fulfill({ json, status }));
}

/** Enables Google sign-in, with a stand-in for Google's page that grants `identityToken`. */
export async function stubGoogleSignIn(page: Page, identityToken: string) {
    await stubApiResponse(page, '/configuration', {
        googleWebClientId: 'web-client',
        termsUrl: 'https://margent.example/terms',
        privacyUrl: 'https://margent.example/privacy',
    });
    await page.context().route('https://accounts.google.com/**', (route) => {
        const query = new URL(route.request().url()).searchParams;
        const url = `${query.get('redirect_uri')}#id_token=${identityToken}&state=${query.get('state')}`;
        const body = `<meta http-equiv="refresh" content="0; url=${url}">`;
        return route.fulfill({ contentType: 'text/html', body });
    });
}
