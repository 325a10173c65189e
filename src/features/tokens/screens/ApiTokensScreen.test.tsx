import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { setNetworkType } from '@tests/fakes/network';
import { mockApi } from '@tests/mockApi';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ApiTokensScreen } from './ApiTokensScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TOKEN = { id: 'token-1', name: 'Chrome', lastUsedAt: '2020-03-04T12:00:00' };
const LIST_ROUTE = { 'GET /tokens': { body: { results: [TOKEN] } } };

async function submitTokenName(name: string) {
    const { user } = await renderScreen(ApiTokensScreen);
    await user.press(await screen.findByRole('button', { name: 'New token' }));
    await user.paste(await screen.findByLabelText('Token name'), name);
    await user.press(screen.getByRole('button', { name: 'Create token' }));
    await advanceTime(100);
    return user;
}

beforeEach(() => mockApi(LIST_ROUTE));

it('shows when a token was last used', async () => {
    await renderScreen(ApiTokensScreen);

    expect(await screen.findByText('Last used Mar 4, 2020')).toBeOnTheScreen();
});

it('says that the server is unreachable when the tokens do not load', async () => {
    mockApi({});
    await renderScreen(ApiTokensScreen);

    expect(await screen.findByText(/Couldn’t reach Margent/)).toBeOnTheScreen();
});

it('copies the secret of a new token', async () => {
    mockApi({ ...LIST_ROUTE, 'POST /tokens': { body: { ...TOKEN, secret: 'mgt_secret' } } });
    const user = await submitTokenName('Chrome');

    await user.press(screen.getByRole('button', { name: 'Copy token' }));

    expect(setStringAsync).toHaveBeenCalledWith('mgt_secret');
});

it('names the limit of an oversized name', async () => {
    await submitTokenName('a'.repeat(61));

    expect(screen.getByText(/limit of 60 characters/)).toBeOnTheScreen();
});

it('keeps the typed name when the request fails', async () => {
    await submitTokenName('Firefox');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Token name')).toHaveDisplayValue('Firefox');
});

it('removes a token from the list after a confirmed revocation', async () => {
    const tokens = [TOKEN];
    mockApi({
        'GET /tokens': () => ({ body: { results: tokens } }),
        'DELETE /tokens/token-1': () => {
            tokens.pop();
            return { status: 204 };
        },
    });
    const { user } = await renderScreen(ApiTokensScreen);

    await user.press(await screen.findByRole('button', { name: 'Revoke Chrome' }));
    await user.press(await screen.findByRole('button', { name: 'Revoke token' }));

    expect(await screen.findByText('No tokens yet')).toBeOnTheScreen();
});

it('explains that tokens need a connection', async () => {
    setNetworkType('NONE');

    await renderScreen(ApiTokensScreen);

    expect(screen.getByText('Connect to manage your tokens.')).toBeOnTheScreen();
});
