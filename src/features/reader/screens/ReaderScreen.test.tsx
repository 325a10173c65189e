import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { mockApi } from '@tests/mockApi';
import { setFields } from '@tests/records';
import { advanceTime } from '@tests/renderScreen';

import { buildLocationMessage, renderReader } from '../testing/renderReader';

async function moveAppToBackground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    act(() => calls.forEach(([, listener]) => listener('background')));
    await advanceTime(10);
}

describe('position', () => {
    const SCROLLED_FIELDS = { position: 'offset:120', progress: 0.4 };

    it('is saved within 5 seconds of scrolling', async () => {
        const { sendPageMessage, getItem } = await renderReader();
        await sendPageMessage(buildLocationMessage());
        await advanceTime(5000);
        expect(await getItem()).toMatchObject(SCROLLED_FIELDS);
    });

    it('is saved when the screen closes', async () => {
        const { sendPageMessage, getItem } = await renderReader();
        await sendPageMessage(buildLocationMessage());
        screen.unmount();
        await advanceTime(10);
        expect(await getItem()).toMatchObject(SCROLLED_FIELDS);
    });

    it('is saved when the app goes to the background', async () => {
        const { sendPageMessage, getItem } = await renderReader();
        await sendPageMessage(buildLocationMessage());
        await moveAppToBackground();
        expect(await getItem()).toMatchObject(SCROLLED_FIELDS);
    });

    it('is not written when the user does not scroll', async () => {
        const { getItem } = await renderReader({ position: 'offset:7', progress: 0.1 });
        screen.unmount();
        await advanceTime(10);
        expect(await getItem()).toMatchObject({ position: 'offset:7', progress: 0.1 });
    });

    it('does not move the open page when another device changes it', async () => {
        const { store, itemId, hostMessages } = await renderReader();
        await act(() =>
            setFields(store, 'item', itemId, { position: 'offset:900', progress: 0.9 }),
        );
        await advanceTime(100);
        expect(hostMessages.map(({ type }) => type)).toEqual(['open']);
    });

    it('is ignored for a finished item, which opens at its start', async () => {
        const { hostMessages } = await renderReader({ position: 'offset:900', progress: 1 });
        expect(hostMessages[0]).toMatchObject({ type: 'open', position: '' });
    });
});

describe('reading record', () => {
    it('sets lastOpenedAt on opening', async () => {
        const { getItem } = await renderReader();
        expect(await getItem()).toMatchObject({ lastOpenedAt: expect.any(String) });
    });

    it('sets isRead and readAt at the end', async () => {
        const { sendPageMessage, getItem } = await renderReader();
        await sendPageMessage(buildLocationMessage({ isAtEnd: true }));
        expect(await getItem()).toMatchObject({ isRead: true, readAt: expect.any(String) });
    });

    it('does not set isRead for a page that fits the screen only until its images load', async () => {
        const { sendPageMessage, getItem } = await renderReader();
        await sendPageMessage(buildLocationMessage({ hasMoved: false, isAtEnd: true }));
        await sendPageMessage(buildLocationMessage({ hasMoved: false, isAtEnd: false }));
        await advanceTime(5000);
        expect(await getItem()).toMatchObject({ isRead: false });
    });

    it('stores one session with the seconds spent in the foreground', async () => {
        const { store } = await renderReader();
        await advanceTime(70_000);
        await moveAppToBackground();
        await advanceTime(60_000);
        const sessions = await store.database.selectRows('SELECT seconds FROM readingSessions');
        expect(sessions).toEqual([{ seconds: 70 }]);
    });
});

describe('state', () => {
    it('says that an item is not downloaded when the server is unreachable', async () => {
        await renderReader({}, { isServerReachable: false });
        expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
    });

    it('gives the reason of a failed fetch', async () => {
        await renderReader({ status: 'failed', fetchError: 'timeout', contentUpdatedAt: null });
        expect(screen.getByText(/took more than 30 seconds/)).toBeOnTheScreen();
    });

    it('gives the reason that a video has no transcript', async () => {
        await renderReader({ type: 'video', fetchError: 'transcript_blocked' });
        expect(screen.getByText(/wouldn’t share the transcript/)).toBeOnTheScreen();
    });

    it('shows the progress and the remaining time', async () => {
        await renderReader({ wordCount: 2380 });
        expect(screen.getByText('40% · 6 min left')).toBeOnTheScreen();
    });

    it('hides the bars when the user scrolls down', async () => {
        const { sendPageMessage } = await renderReader();
        await sendPageMessage(buildLocationMessage({ scrollDirection: 'down' }));
        expect(screen.queryByRole('button', { name: 'Contents' })).toBeNull();
    });
});

it('refuses the page an image that does not belong to the item', async () => {
    const { sendPageMessage, hostMessages } = await renderReader();
    mockApi({ 'GET /assets/other': { body: 'image' } });
    const resource = { kind: 'image', url: '/assets/other' } as const;
    await sendPageMessage({ type: 'resourceRequest', requestId: 1, resource });
    expect(hostMessages.at(-1)).toEqual({ type: 'resource', requestId: 1, base64: null });
});

it('loads the page again when a video gains its transcript', async () => {
    const { store, itemId } = await renderReader({ type: 'video' });
    const body = { contentHtml: '', transcript: [{ start: 0, text: 'Hello.' }], imageUrls: [] };
    mockApi({ [`GET /items/${itemId}/content`]: { body } });
    await act(() =>
        setFields(store, 'item', itemId, { contentUpdatedAt: new Date().toISOString() }),
    );
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
