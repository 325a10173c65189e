import { screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { buildUser } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { SignInCodeScreen } from './SignInCodeScreen';

async function pasteCode(code: string) {
    const { user, adapters } = await renderScreen(SignInCodeScreen, {
        params: { email: 'ada@example.com' },
    });
    await user.paste(screen.getByLabelText('Six-digit code'), code);
    await advanceTime(100);
    return adapters;
}

it('stores the session token when a pasted code is right', async () => {
    mockApi({ 'POST /auth/verify': { body: { sessionToken: 'new-token', user: buildUser() } } });

    const adapters = await pasteCode('481 902');

    expect(await adapters.tokenStorage.readToken()).toBe('new-token');
});

it.each([
    [401, 'invalid_code', 'That code is wrong or has expired.'],
    [429, 'locked_out', 'Too many wrong codes. Try again in 15 minutes.'],
])('shows an inline error for %d %s', async (status, code, expected) => {
    mockApi({ 'POST /auth/verify': buildErrorResponse(status, code) });

    await pasteCode('481902');

    expect(screen.getByText(expected)).toBeOnTheScreen();
});
