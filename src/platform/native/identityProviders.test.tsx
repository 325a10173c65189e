import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Schemas } from '@/services/api/types';

import { identityProviders } from './identityProviders';

jest.mock('expo-apple-authentication');
jest.mock('expo-web-browser');
jest.mock('expo-auth-session', () => ({
    ...jest.requireActual('expo-auth-session'),
    exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    digestStringAsync: async () => 'code-challenge',
}));

const CLIENT_IDS = {
    appleClientId: 'app.margent',
    googleIosClientId: 'ios-client',
    googleAndroidClientId: 'android-client',
};

function listProviders(platform: 'ios' | 'android', clientIds: object = CLIENT_IDS) {
    jest.replaceProperty(Platform, 'OS', platform);
    return identityProviders.listProviders(clientIds as Schemas['ConfigurationResponse']);
}

function signInWithFirstProvider(platform: 'ios' | 'android') {
    const provider = listProviders(platform)[0]!;
    return provider.name === 'apple'
        ? provider.requestCredential('nonce')
        : provider.requestIdentityToken('nonce');
}

function mockGoogleRedirect(query: string) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
        type: 'success',
        url: `${redirectUri}?${query}&state=${new URL(url).searchParams.get('state')}`,
    }));
}

it.each([
    ['ios', ['apple', 'google']],
    ['android', ['google']],
] as const)('on %s offers %j', (platform, expectedNames) => {
    expect(listProviders(platform).map(({ name }) => name)).toEqual(expectedNames);
});

it('offers no provider that lacks a client id', () => {
    expect(listProviders('ios', { googleAndroidClientId: 'android-client' })).toEqual([]);
});

it('resolves to the token and the authorization code of the Apple sheet', async () => {
    const expected = { identityToken: 'identity-token', authorizationCode: 'granted' };
    const credential = { ...expected, user: 'subject' } as AppleAuthenticationCredential;
    jest.mocked(signInAsync).mockResolvedValue(credential);

    expect(await signInWithFirstProvider('ios')).toEqual(expected);
});

it('resolves to null when the Apple sheet is cancelled', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await signInWithFirstProvider('ios')).toBeNull();
});

it('exchanges the code of the Google redirect for an identity token', async () => {
    mockGoogleRedirect('code=granted');
    jest.mocked(exchangeCodeAsync).mockImplementation(
        async ({ clientId, code }) => ({ idToken: `${clientId}:${code}` }) as TokenResponse,
    );

    expect(await signInWithFirstProvider('android')).toBe('android-client:granted');
});

it('resolves to null when access is denied on the Google page', async () => {
    mockGoogleRedirect('error=access_denied');

    expect(await signInWithFirstProvider('android')).toBeNull();
});
