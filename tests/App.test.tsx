import { act, render, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { countPendingChanges } from '@/services/database/pendingChangeRepository';
import { endSession, startSession, useSessionStore } from '@/stores/sessionStore';

import { App } from '../App';
import { createTestAdapters } from './adapters';
import { setNetworkType } from './fakes/network';
import { buildErrorResponse, mockApi } from './mockApi';
import { buildUser, createItem } from './records';
import { advanceTime } from './renderScreen';

const session = { user: buildUser(), sessionToken: 'session-token' };

function getStore() {
    return useSessionStore.getState().services!.store;
}

/** Signs in, saves one item without syncing it, and launches the app from what was stored. */
async function relaunchSignedInApp() {
    const adapters = createTestAdapters();
    await startSession(adapters, session);
    await createItem(getStore());
    useSessionStore.setState({ services: null });
    render(<App adapters={adapters} />);
    await advanceTime(100);
    await advanceTime(100);
    return adapters;
}

it('skips sign-in when it is relaunched offline', async () => {
    setNetworkType('NONE');

    await relaunchSignedInApp();

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

it('stays signed in when a captive portal answers 401', async () => {
    mockApi({ 'POST /sync': { status: 401, body: '<html>Hotel Wi-Fi</html>' } });

    await relaunchSignedInApp();

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

it('asks for sign-in when the server has ended the session', async () => {
    mockApi({ 'POST /sync': buildErrorResponse(401, 'unauthorized') });

    await relaunchSignedInApp();

    expect(useSessionStore.getState()).toEqual({ services: null, expiredEmail: 'ada@example.com' });
});

it('keeps unsynced changes when the server has ended the session', async () => {
    mockApi({ 'POST /sync': buildErrorResponse(401, 'unauthorized') });
    const adapters = await relaunchSignedInApp();
    screen.unmount();

    await startSession(adapters, session);

    expect((await countPendingChanges(getStore().database)).unsentCount).toBeGreaterThan(0);
});

it('hides the toast of an account when its session ends', async () => {
    const adapters = await relaunchSignedInApp();
    const hideToast = jest.spyOn(Toast, 'hide');

    await act(() => endSession(adapters, { shouldDeleteData: false }));

    expect(hideToast).toHaveBeenCalled();
});

it('gives another account its own database', async () => {
    const adapters = createTestAdapters();
    await startSession(adapters, session);
    await createItem(getStore());

    await startSession(adapters, { ...session, user: buildUser({ id: 'other-user' }) });

    expect((await countPendingChanges(getStore().database)).unsentCount).toBe(0);
});

it('keeps its open database when it is remounted', async () => {
    const adapters = await relaunchSignedInApp();
    const store = getStore();
    screen.unmount();

    render(<App adapters={adapters} />);
    await screen.findByRole('tab', { name: 'Library' });

    expect(getStore()).toBe(store);
});

it('offers Retry when the database cannot be opened', async () => {
    const adapters = createTestAdapters();
    await startSession(adapters, session);
    useSessionStore.setState({ services: null });
    jest.spyOn(adapters.sqlite, 'openConnection').mockRejectedValue(new Error('Disk I/O error'));

    render(<App adapters={adapters} />);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
