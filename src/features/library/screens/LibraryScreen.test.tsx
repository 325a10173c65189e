import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { findItem } from '@/services/database/itemRepository';
import { updateSyncState } from '@/services/database/syncStateRepository';
import type { RecordStore } from '@/services/sync/recordStore';
import { createArticle } from '@tests/articles';
import { setNetworkType } from '@tests/fakes/network';
import { mockApi } from '@tests/mockApi';
import { createHighlight, createItem, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { LibraryScreen } from './LibraryScreen';
import { showInbox } from '../stores/filterStore';

let store: RecordStore;

beforeEach(async () => {
    store = await createTestStore();
    showInbox();
});

function findButton(name: string | RegExp) {
    return screen.findByRole('button', { name });
}

it('shows a new account "Nothing saved yet"', async () => {
    await renderScreen(LibraryScreen);

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('does not claim that the library is empty before the first sync', async () => {
    await updateSyncState(store.database, { hasCompletedFirstSync: false });

    await renderScreen(LibraryScreen, { store });

    expect(await screen.findByText('Getting your library')).toBeOnTheScreen();
});

it('opens an article in the reader', async () => {
    const { id } = await createArticle(store);
    const { user, onNavigate } = await renderScreen(LibraryScreen, { store });

    await user.press(await findButton(/^Walking/));

    expect(onNavigate).toHaveBeenCalledWith('Reader', { itemId: id });
});

it('opens an imported book, which shows its highlight count, at its details', async () => {
    const itemId = await createItem(store);
    await createHighlight(store, { itemId });
    const { user, onNavigate } = await renderScreen(LibraryScreen, { store });

    await user.press(await screen.findByText('1 highlight'));

    expect(onNavigate).toHaveBeenCalledWith('ItemDetail', { itemId });
});

it('shows the time that is left in the item in progress', async () => {
    await createArticle(store, { progress: 0.5, wordCount: 2380 });

    await renderScreen(LibraryScreen, { store });

    expect(await screen.findByText('50% · 5 min left')).toBeOnTheScreen();
});

it('offers to clear a type filter that matches nothing', async () => {
    await createArticle(store);
    const { user } = await renderScreen(LibraryScreen, { store });
    await user.press(await findButton('Videos'));

    await user.press(await findButton('Show all'));

    expect(await screen.findByText('Walking')).toBeOnTheScreen();
});

it('moves an item to Later with a swipe', async () => {
    const { id } = await createArticle(store);
    const { user } = await renderScreen(LibraryScreen, { store });
    await screen.findByText('Walking');

    act(() =>
        fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
            { state: State.ACTIVE, translationX: 20 },
            { state: State.ACTIVE, translationX: 140 },
        ]),
    );
    await user.press(await findButton('Later'));

    await screen.findByText('Saved for later');
    expect((await findItem(store.database, id))?.location).toBe('later');
});

it.each([
    ['archive', { location: 'archive' }],
    ['later', { location: 'later' }],
    ['favorite', { isFavorite: true }],
    ['delete', { deletedAt: expect.any(String) }],
])('offers %s to screen readers', async (actionName, expected) => {
    const { id } = await createArticle(store);
    await renderScreen(LibraryScreen, { store });

    fireEvent(await findButton(/^Walking/), 'accessibilityAction', { nativeEvent: { actionName } });

    await findButton('Undo');
    expect(await findItem(store.database, id)).toMatchObject(expected);
});

it('returns an archived item to its previous location on Undo', async () => {
    const { id } = await createArticle(store, { location: 'later' });
    const { user } = await renderScreen(LibraryScreen, { store });
    await user.press(screen.getByRole('tab', { name: 'Later' }));
    await user.longPress(await findButton(/^Walking/));
    await user.press(await findButton('Archive'));

    await user.press(await findButton('Undo'));

    await advanceTime(100);
    expect((await findItem(store.database, id))?.location).toBe('later');
});

it('records when an item is marked as read', async () => {
    const { id } = await createArticle(store);
    const { user } = await renderScreen(LibraryScreen, { store });
    await user.press(await findButton('Item actions'));

    await user.press(await findButton('Mark as read'));

    await screen.findByText('Read');
    expect((await findItem(store.database, id))?.readAt).toEqual(expect.any(String));
});

it('asks the server to fetch a failed item again', async () => {
    const { id } = await createArticle(store, { status: 'failed', fetchFailureCount: 1 });
    const retryRoute = jest.fn(() => ({ body: {} }));
    mockApi({ [`POST /items/${id}/retry`]: retryRoute });
    const { user } = await renderScreen(LibraryScreen, { store });

    await user.press(await findButton('Retry'));

    await waitFor(() => expect(retryRoute).toHaveBeenCalled());
});

it('offers Open original after three failed fetches', async () => {
    await createArticle(store, { status: 'failed', fetchFailureCount: 3 });

    await renderScreen(LibraryScreen, { store });

    expect(await findButton('Open original')).toBeOnTheScreen();
});

describe('Add', () => {
    async function submitLink(text: string) {
        const result = await renderScreen(LibraryScreen, { store });
        await result.user.press(await findButton(/^Add( to library)?$/));
        await result.user.paste(await screen.findByLabelText('Link'), text);
        await result.user.press(await findButton('Save link'));
        await advanceTime(100);
        return result;
    }

    it('saves a link without a scheme while offline', async () => {
        setNetworkType('NONE');

        await submitLink('example.org/long-walks');

        expect(await findButton(/^example.org\/long-walks/)).toHaveTextContent(/Will fetch when/);
    });

    it('shows an inline error for an invalid link', async () => {
        await submitLink('long walks');

        expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
    });

    it('keeps typed text when the sheet is dismissed', async () => {
        const { user } = await submitLink('example');
        await user.press(await findButton('Close'));
        await advanceTime(500);

        await user.press(await findButton('Add'));

        expect(await screen.findByDisplayValue('example')).toBeOnTheScreen();
    });

    it('opens the existing item for a link that is already saved', async () => {
        const { id } = await createArticle(store, { sourceUrl: 'https://example.org/a' });

        const { onNavigate } = await submitLink('EXAMPLE.org/a');

        expect(onNavigate).toHaveBeenCalledWith('Reader', { itemId: id });
    });

    it('restores a link that is in Trash', async () => {
        const { id } = await createArticle(store, {
            sourceUrl: 'https://example.org/a',
            deletedAt: '2027-01-01',
        });

        await submitLink('example.org/a');

        expect((await findItem(store.database, id))?.deletedAt).toBeNull();
    });

    it('opens the Paywall for a lapsed user', async () => {
        const lapsedStore = await createTestStore({ subscriptionStatus: 'lapsed' });
        const { user, onNavigate } = await renderScreen(LibraryScreen, { store: lapsedStore });

        await user.press(await findButton('Add'));

        expect(onNavigate).toHaveBeenCalledWith('Paywall');
    });
});
