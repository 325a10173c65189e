import { screen } from '@testing-library/react-native';

import { countPendingChanges } from '@/services/database/pendingChangeRepository';
import { setNetworkType } from '@tests/fakes/network';
import { createItem, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { MoreScreen } from './MoreScreen';

async function renderWithChanges(changeCount: number, errorCode: string | null = null) {
    const store = await createTestStore();
    for (let index = 0; index < changeCount; index++) await createItem(store);
    await store.database.runStatement('UPDATE pendingChanges SET errorCode = ?', [errorCode]);
    return renderScreen(MoreScreen, { store });
}

it.each([
    ['Synced', 'WIFI', 0],
    ['3 waiting', 'WIFI', 3],
    ['Offline', 'NONE', 0],
    ['Offline · 2 waiting', 'NONE', 2],
] as const)('shows "%s" on %s with %i unsent changes', async (expected, network, changeCount) => {
    setNetworkType(network);

    await renderWithChanges(changeCount);

    expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says what was rejected and why', async () => {
    await renderWithChanges(1, 'subscription_required');

    expect(await screen.findByText('Saving “Walden”')).toBeOnTheScreen();
    expect(screen.getByText('You need a subscription for this.')).toBeOnTheScreen();
});

it('retries all rejected changes, also those that are not listed', async () => {
    const { user } = await renderWithChanges(5, 'subscription_required');

    await user.press(screen.getByRole('button', { name: 'Retry all' }));

    expect(await screen.findByText('5 waiting')).toBeOnTheScreen();
});

it('discards rejected changes after a confirmation', async () => {
    const { user, store } = await renderWithChanges(2, 'gone');

    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await user.press(await screen.findByRole('button', { name: 'Discard for good' }));
    await advanceTime(100);

    expect(await countPendingChanges(store.database)).toEqual({ unsentCount: 0, rejectedCount: 0 });
});

it('opens the Paywall when a lapsed user presses Import', async () => {
    const store = await createTestStore({ subscriptionStatus: 'lapsed' });
    const { user, onNavigate } = await renderScreen(MoreScreen, { store });

    await user.press(screen.getByText('Import'));

    expect(onNavigate).toHaveBeenCalledWith('Paywall');
});
