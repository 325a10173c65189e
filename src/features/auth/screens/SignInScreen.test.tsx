import { screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { SignInScreen } from './SignInScreen';

async function submitEmail(email: string) {
    const { user, onNavigate } = await renderScreen(SignInScreen);
    await user.type(screen.getByLabelText('Email address'), email);
    await user.press(screen.getByRole('button', { name: 'Email me a code' }));
    await advanceTime(100);
    return onNavigate;
}

it('opens the code screen after the code is sent', async () => {
    mockApi({ 'POST /auth/code': { status: 204 } });

    const onNavigate = await submitEmail('ada@example.com');

    expect(onNavigate).toHaveBeenCalledWith('SignInCode', { email: 'ada@example.com' });
});

it('shows an inline error for an invalid address', async () => {
    mockApi({ 'POST /auth/code': buildErrorResponse(422, 'invalid_input') });

    await submitEmail('ada');

    expect(screen.getByText('Enter an email address like ada@example.com.')).toBeOnTheScreen();
});

it('shows a retry message when the server is unreachable', async () => {
    await submitEmail('ada@example.com');

    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
});
