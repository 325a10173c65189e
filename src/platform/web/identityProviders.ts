import { ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createGoogleRequest, promptForGoogleGrant } from '../googleAuthorization';
import type { IdentityProviders } from '../identityProviders';

// Google redirects its popup to this app, which passes the result to the window that opened it.
maybeCompleteAuthSession();

export const identityProviders: IdentityProviders = {
    listProviders({ googleWebClientId: clientId }) {
        if (!clientId) return [];
        return [
            {
                name: 'google',
                requestIdentityToken: (nonce) => requestGoogleToken(clientId, nonce),
            },
        ];
    },
};

/** Runs the implicit flow, because Google's code flow needs a client secret on the web. */
function requestGoogleToken(clientId: string, nonce: string): Promise<string | null> {
    const config = {
        clientId,
        redirectUri: location.origin,
        responseType: ResponseType.IdToken,
        usePKCE: false,
    };
    return promptForGoogleGrant(createGoogleRequest(config, nonce), 'id_token');
}
