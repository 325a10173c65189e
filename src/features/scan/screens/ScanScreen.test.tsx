import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { selectRecords } from '@/services/database/rows';
import type { RecordStore } from '@/services/sync/recordStore';
import { setNetworkType } from '@tests/fakes/network';
import { createItem, createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { ScanScreen } from './ScanScreen';

jest.mock('expo-camera', () => ({
    ...jest.requireActual('@tests/fakes/CameraView'),
    useCameraPermissions: jest.fn(),
}));

const requestPermission = jest.fn();

function setPermission(status: 'granted' | 'denied' | 'undetermined') {
    const permission = { status, granted: status === 'granted' };
    (useCameraPermissions as jest.Mock).mockReturnValue([permission, requestPermission, jest.fn()]);
}

async function capturePage(options: Parameters<typeof renderScreen>[1] = {}) {
    setPermission('granted');
    const view = await renderScreen(ScanScreen, { params: {}, ...options });
    await view.user.press(screen.getByRole('button', { name: 'Take photo' }));
    return view;
}

async function selectLines(...indexes: number[]) {
    const lines = await screen.findAllByRole('checkbox');
    for (const index of indexes) fireEvent(lines[index]!, 'accessibilityAction');
}

function listSavedHighlights({ database }: RecordStore) {
    return selectRecords(
        database,
        'SELECT text, origin, title FROM highlights JOIN items ON items.id = itemId ORDER BY sortOrder',
    );
}

it('explains a denied camera permission and links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    setPermission('denied');
    const { user } = await renderScreen(ScanScreen, { params: {} });

    await user.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(screen.getByText(/Margent needs the camera/)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalled();
});

it('requests the permission after explaining it', async () => {
    setPermission('undetermined');
    const { user } = await renderScreen(ScanScreen, { params: {} });

    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(requestPermission).toHaveBeenCalled();
});

it('saves one highlight for each run of lines while offline', async () => {
    setNetworkType('NONE');
    const store = await createTestStore();
    const { user } = await capturePage({ store, params: { itemId: await createItem(store) } });
    await selectLines(0, 3, 4);

    await user.press(screen.getByRole('button', { name: 'Save 2 highlights' }));

    expect(await listSavedHighlights(store)).toMatchObject([
        { text: 'I went to the woods because I wished to live', origin: 'scan', title: 'Walden' },
        { text: expect.stringContaining('when I came to die, discover that I had not lived') },
    ]);
});

it('saves a line that is tapped in the list of lines', async () => {
    const store = await createTestStore();
    const { user } = await capturePage({ store, params: { itemId: await createItem(store) } });
    await user.press(await screen.findByRole('button', { name: 'Show lines as a list' }));
    await user.press(screen.getByText('I went to the woods because I wished to live'));

    await user.press(screen.getByRole('button', { name: 'Save 1 highlight' }));

    expect(await listSavedHighlights(store)).toMatchObject([
        { text: 'I went to the woods because I wished to live' },
    ]);
});

it('keeps the selection when the list of lines replaces the photo', async () => {
    const { user } = await capturePage();
    await selectLines(0);

    await user.press(screen.getByRole('button', { name: 'Show lines as a list' }));

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
        /^I went to the woods/,
    );
});

it('creates a new book for the highlight', async () => {
    const { store, user } = await capturePage();
    await selectLines(0);
    await user.press(screen.getByRole('button', { name: 'Choose a book' }));
    fireEvent.changeText(await screen.findByLabelText('Search, or type a new title'), 'Cape Cod');
    await user.press(screen.getByRole('button', { name: 'Add as a new book' }));

    await user.press(await screen.findByRole('button', { name: 'Save 1 highlight' }));

    expect(await listSavedHighlights(store)).toMatchObject([{ title: 'Cape Cod' }]);
});

it('says when the photo has no text', async () => {
    const recognizePage = async () => ({ imageUri: '', width: 1, height: 1, lines: [] });

    await capturePage({ adapters: { textRecognizer: { recognizePage } } });

    expect(await screen.findByText('No text found')).toBeOnTheScreen();
});

it('says when recognition fails', async () => {
    const recognizePage = () => Promise.reject(new Error('Model unavailable'));

    await capturePage({ adapters: { textRecognizer: { recognizePage } } });

    expect(await screen.findByText('Couldn’t read this page')).toBeOnTheScreen();
});

it('points to the phone app where there is no recognizer', async () => {
    await renderScreen(ScanScreen, { params: {}, adapters: { textRecognizer: null } });

    expect(screen.getByText('Scanning needs the phone app')).toBeOnTheScreen();
});
