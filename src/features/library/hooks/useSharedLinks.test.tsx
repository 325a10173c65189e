import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { findItemByUrl } from '@/services/database/itemRepository';
import { createFakeShareIntake } from '@tests/fakes/shareIntake';
import { createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { useSharedLinks } from './useSharedLinks';

const SHARED_URL = 'https://example.org/walking';

function SharedLinksHost() {
    useSharedLinks();
    return null;
}

it('saves the link in a text that launched the app', async () => {
    const shareIntake = createFakeShareIntake([`Walking, by Thoreau ${SHARED_URL}`]);

    const { store } = await renderScreen(SharedLinksHost, { adapters: { shareIntake } });

    expect(await findItemByUrl(store.database, SHARED_URL)).toMatchObject({ status: 'fetching' });
});

it('saves a link that was shared while the app was in the background', async () => {
    const sharedTexts: string[] = [];
    const shareIntake = createFakeShareIntake(sharedTexts);
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { store } = await renderScreen(SharedLinksHost, { adapters: { shareIntake } });

    sharedTexts.push(SHARED_URL);
    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime(100);

    expect(await findItemByUrl(store.database, SHARED_URL)).not.toBeNull();
});

it('says so when the shared text has no link', async () => {
    const shareIntake = createFakeShareIntake(['Just a thought']);

    await renderScreen(SharedLinksHost, { adapters: { shareIntake } });

    expect(await screen.findByText('There was no link in what you shared.')).toBeOnTheScreen();
});

it('reports no missing link for a title that is shared beside its URL', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const shareIntake = createFakeShareIntake(['Walking, by Thoreau', SHARED_URL]);

    await renderScreen(SharedLinksHost, { adapters: { shareIntake } });

    expect(announce).not.toHaveBeenCalledWith('There was no link in what you shared.');
});

it('opens the Paywall for a lapsed user', async () => {
    const store = await createTestStore({ subscriptionStatus: 'lapsed' });
    const shareIntake = createFakeShareIntake([SHARED_URL]);

    const { onNavigate } = await renderScreen(SharedLinksHost, {
        store,
        adapters: { shareIntake },
    });

    expect(onNavigate).toHaveBeenCalledWith('Paywall');
});
