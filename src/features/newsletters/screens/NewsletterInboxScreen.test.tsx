import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { User } from '@/services/api/types';
import { setNetworkType } from '@tests/fakes/network';
import { mockApi } from '@tests/mockApi';
import { createItem, createTestStore, setFields } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { NewsletterInboxScreen } from './NewsletterInboxScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SENDER = { id: 'sender-id', address: 'letters@example.com' };

async function renderInbox(userFields: Partial<User> = {}) {
    const store = await createTestStore(userFields);
    const itemId = await createItem(store, { type: 'newsletter', title: 'On walking' });
    const contentUpdatedAt = new Date().toISOString();
    await setFields(store, 'item', itemId, { senderAddress: SENDER.address, contentUpdatedAt });
    return { itemId, ...(await renderScreen(NewsletterInboxScreen, { store })) };
}

async function openMenu() {
    const { user } = await renderInbox();
    await user.press(await screen.findByRole('button', { name: 'Options for On walking' }));
    return user;
}

it('copies the inbox address', async () => {
    const { user } = await renderInbox({ inboxAddress: 'ada-1234@in.example.com' });
    await user.press(screen.getByRole('button', { name: 'Copy address' }));
    expect(setStringAsync).toHaveBeenCalledWith('ada-1234@in.example.com');
});

it('is empty when the library has only other kinds of item', async () => {
    const store = await createTestStore();
    await createItem(store, { type: 'book' });
    await renderScreen(NewsletterInboxScreen, { store });
    expect(await screen.findByText('No newsletters yet')).toBeOnTheScreen();
});

it('opens a newsletter in the reader', async () => {
    const { user, itemId, onNavigate } = await renderInbox();
    await user.press(await screen.findByText('On walking'));
    expect(onNavigate).toHaveBeenCalledWith('Reader', { itemId });
});

it('blocks the sender of a newsletter', async () => {
    const handleBlock = jest.fn(() => ({ body: SENDER }));
    mockApi({ 'POST /blocked-senders': handleBlock });
    const user = await openMenu();
    await user.press(await screen.findByText('Block sender'));
    expect(await screen.findByText('Blocked letters@example.com')).toBeOnTheScreen();
    expect(handleBlock).toHaveBeenCalledWith({ body: { address: SENDER.address }, query: {} });
});

it('says so when blocking fails', async () => {
    const user = await openMenu();
    await user.press(await screen.findByText('Block sender'));
    expect(await screen.findByText(/Couldn’t reach Margent/)).toBeOnTheScreen();
});

it('offers to unblock a sender who is blocked', async () => {
    mockApi({ 'GET /newsletter-inbox': { body: { heldCount: 0, blockedSenders: [SENDER] } } });
    await openMenu();
    expect(await screen.findByText('Unblock sender')).toBeOnTheScreen();
});

it('disables blocking offline', async () => {
    setNetworkType('NONE');
    await openMenu();
    expect(await screen.findByRole('button', { name: /Block sender/ })).toBeDisabled();
});

it('tells a lapsed user how many newsletters are held', async () => {
    mockApi({ 'GET /newsletter-inbox': { body: { heldCount: 2, blockedSenders: [] } } });
    await renderInbox({ subscriptionStatus: 'lapsed', trialEndsAt: '2020-01-01T00:00:00.000Z' });
    expect(await screen.findByText('2 newsletters are waiting')).toBeOnTheScreen();
});
