import { screen } from '@testing-library/react-native';
import type { FC } from 'react';

import { enqueueTestUpload } from '@/features/uploads/testing/enqueueTestUpload';
import type { RecordStore } from '@/services/sync/recordStore';
import { useSessionStore } from '@/stores/sessionStore';
import { mockApi } from '@tests/mockApi';
import { createItem, createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

/** Presses the row and then `confirmLabel` in its sheet, and returns what that did to the device. */
async function confirmAction(AccountRow: FC, confirmLabel: string, store?: RecordStore) {
    const { adapters, services, user } = await renderScreen(AccountRow, { store });
    useSessionStore.setState({ services });
    const deleteDatabase = jest.spyOn(adapters.sqlite, 'deleteDatabase');
    await user.press(screen.getByRole('button'));
    await advanceTime(100);
    await user.press(screen.getAllByRole('button', { name: confirmLabel }).at(-1)!);
    await advanceTime(100);
    return {
        isSignedIn: useSessionStore.getState().services !== null,
        hasData: deleteDatabase.mock.calls.length === 0,
    };
}

describe('SignOutRow', () => {
    it('signs out and deletes synced data while the server is unreachable', async () => {
        const device = await confirmAction(SignOutRow, 'Sign out');

        expect(device).toEqual({ isSignedIn: false, hasData: false });
    });

    it('keeps the data when a change is unsynced', async () => {
        const store = await createTestStore();
        await createItem(store);

        const device = await confirmAction(SignOutRow, 'Sign out anyway', store);

        expect(device).toEqual({ isSignedIn: false, hasData: true });
    });

    it('keeps the data when a file waits to be uploaded', async () => {
        const store = await createTestStore();
        await enqueueTestUpload(store);

        const device = await confirmAction(SignOutRow, 'Sign out anyway', store);

        expect(device).toEqual({ isSignedIn: false, hasData: true });
    });

    it('revokes the session on the server', async () => {
        const handleRevocation = jest.fn().mockReturnValue({ status: 204 });
        mockApi({ 'DELETE /auth/session': handleRevocation });

        await confirmAction(SignOutRow, 'Sign out');

        expect(handleRevocation).toHaveBeenCalledTimes(1);
    });
});

describe('DeleteAccountRow', () => {
    it('clears the device after the server has deleted the account', async () => {
        mockApi({ 'DELETE /account': { status: 204 } });

        const device = await confirmAction(DeleteAccountRow, 'Delete my account');

        expect(device).toEqual({ isSignedIn: false, hasData: false });
    });

    it('changes nothing when the server is unreachable', async () => {
        const device = await confirmAction(DeleteAccountRow, 'Delete my account');

        expect(device).toEqual({ isSignedIn: true, hasData: true });
        expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    });
});
