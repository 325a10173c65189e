import { screen } from '@testing-library/react-native';

import { setNetworkType } from '@tests/fakes/network';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { renderScreen } from '@tests/renderScreen';

import { BlockedSendersScreen } from './BlockedSendersScreen';

function mockBlockedSender() {
    const blockedSenders = [{ id: 'sender-id', address: 'letters@example.com' }];
    mockApi({
        'GET /newsletter-inbox': { body: { heldCount: 0, blockedSenders } },
        'DELETE /blocked-senders/sender-id': () => {
            blockedSenders.pop();
            return { status: 204 };
        },
    });
}

it('removes a sender from the list after unblocking', async () => {
    mockBlockedSender();
    const { user } = await renderScreen(BlockedSendersScreen);
    await user.press(await screen.findByRole('button', { name: 'Unblock letters@example.com' }));
    expect(await screen.findByText('No blocked senders')).toBeOnTheScreen();
});

it('loads the list again after an error', async () => {
    mockApi({ 'GET /newsletter-inbox': buildErrorResponse(400, 'bad_request') });
    const { user } = await renderScreen(BlockedSendersScreen);
    mockBlockedSender();
    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('@example.com')).toBeOnTheScreen();
});

it('says that the list needs a connection', async () => {
    setNetworkType('NONE');
    await renderScreen(BlockedSendersScreen);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
