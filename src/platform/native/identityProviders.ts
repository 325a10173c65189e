import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import { createGoogleRequest, promptForGoogleGrant } from '../googleAuthorization';
import type { AppleCredential, IdentityProvider, IdentityProviders } from '../identityProviders';

// Google accepts the application id as the URL scheme of an installed app.
const GOOGLE_REDIRECT_URI = 'app.margent:/oauthredirect';

export const identityProviders: IdentityProviders = {
    listProviders({ appleClientId, googleAndroidClientId, googleIosClientId }) {
        const isIos = Platform.OS === 'ios';
        const googleClientId = isIos ? googleIosClientId : googleAndroidClientId;
        const providers: IdentityProvider[] = [];
        if (isIos && appleClientId) {
            providers.push({ name: 'apple', requestCredential: requestAppleCredential });
        }
        if (googleClientId) {
            providers.push({
                name: 'google',
                requestIdentityToken: (nonce) => requestGoogleToken(googleClientId, nonce),
            });
        }
        return providers;
    },
};

async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
    try {
        const requestedScopes = [AppleAuthenticationScope.EMAIL];
        const { identityToken, authorizationCode } = await signInAsync({ requestedScopes, nonce });
        if (!identityToken || !authorizationCode) {
            throw new Error("Apple's credential lacks identityToken or authorizationCode");
        }
        return { identityToken, authorizationCode };
    } catch (error) {
        if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
    }
}

/** Runs the authorization code flow with PKCE in the system browser. */
async function requestGoogleToken(clientId: string, nonce: string): Promise<string | null> {
    const client = { clientId, redirectUri: GOOGLE_REDIRECT_URI };
    const request = createGoogleRequest(client, nonce);
    const code = await promptForGoogleGrant(request, 'code');
    if (code === null) return null;

    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const { idToken } = await exchangeCodeAsync({ ...client, code, extraParams }, discovery);
    if (!idToken) throw new Error("Google's token response has no id_token");
    return idToken;
}
