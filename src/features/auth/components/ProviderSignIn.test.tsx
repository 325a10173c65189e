import { screen } from '@testing-library/react-native';

import { createFakeIdentityProviders } from '@tests/fakes/identityProviders';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { buildUser } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ProviderSignIn } from './ProviderSignIn';

jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const handleSignIn = jest.fn();

async function continueWithGoogle(requestIdentityToken: () => Promise<string | null>) {
    const identityProviders = createFakeIdentityProviders({ name: 'google', requestIdentityToken });
    const view = await renderScreen(ProviderSignIn, { adapters: { identityProviders } });
    await view.user.press(await screen.findByRole('button', { name: 'Continue with Google' }));
    await advanceTime(100);
    return view;
}

beforeEach(() => {
    handleSignIn
        .mockReset()
        .mockReturnValue({ body: { user: buildUser(), sessionToken: 'new-token' } });
    mockApi({
        'GET /configuration': { body: {} },
        'POST /auth/apple': handleSignIn,
        'POST /auth/google': handleSignIn,
    });
});

it('stores the session that the server returns', async () => {
    const { adapters } = await continueWithGoogle(async () => 'identity-token');

    expect(await adapters.tokenStorage.readToken()).toBe('new-token');
});

it('gives the provider the hash of the nonce that it gives the server', async () => {
    const requestIdentityToken = jest.fn().mockResolvedValue('identity-token');

    await continueWithGoogle(requestIdentityToken);

    const [{ body }] = handleSignIn.mock.lastCall;
    expect(requestIdentityToken).toHaveBeenCalledWith(`SHA-256(${body.nonce})`);
});

it('sends the authorization code of an Apple sign-in', async () => {
    const credential = { identityToken: 'identity-token', authorizationCode: 'granted' };
    const identityProviders = createFakeIdentityProviders({
        name: 'apple',
        requestCredential: async () => credential,
    });
    const { user } = await renderScreen(ProviderSignIn, { adapters: { identityProviders } });

    await user.press(await screen.findByRole('button', { name: 'Continue with Apple' }));
    await advanceTime(100);

    expect(handleSignIn.mock.lastCall[0].body).toMatchObject(credential);
});

it('does nothing when the user cancels', async () => {
    await continueWithGoogle(async () => null);

    expect(handleSignIn).not.toHaveBeenCalled();
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
});

it('points to the email code when the provider cannot verify the address', async () => {
    handleSignIn.mockReturnValue(buildErrorResponse(403, 'email_unverified'));

    await continueWithGoogle(async () => 'identity-token');

    expect(screen.getByText(/Enter it above to get a code/)).toBeOnTheScreen();
});
