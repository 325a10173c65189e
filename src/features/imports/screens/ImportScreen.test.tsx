import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildImportJob } from '@tests/importJobs';
import { mockApi } from '@tests/mockApi';
import { createTestStore } from '@tests/records';
import { renderScreen } from '@tests/renderScreen';

import { ImportScreen } from './ImportScreen';

function mockLastKindleSync(status: string) {
    const lastSync = { status, highlightCount: 4, updatedAt: subHours(new Date(), 2) };
    mockApi({ 'GET /imports/kindle-sync': { body: { lastSync } } });
}

it('opens the guide of a source', async () => {
    const { user, onNavigate } = await renderScreen(ImportScreen);

    await user.press(screen.getByRole('button', { name: /^Kobo/ }));

    expect(onNavigate).toHaveBeenCalledWith('ImportGuide', { source: 'kobo' });
});

it('opens the Paywall for a lapsed user', async () => {
    const store = await createTestStore({
        subscriptionStatus: 'lapsed',
        trialEndsAt: '2020-01-01T00:00:00.000Z',
    });
    const { user, onNavigate } = await renderScreen(ImportScreen, { store });

    await user.press(screen.getByRole('button', { name: /^Kobo/ }));

    expect(onNavigate.mock.calls).toEqual([['Paywall']]);
});

it('leads back to an import that waits for Confirm', async () => {
    mockApi({ 'GET /imports/recent': { body: { results: [buildImportJob()] } } });
    const { user, onNavigate } = await renderScreen(ImportScreen);

    await user.press(await screen.findByText('12 highlights to confirm'));

    expect(onNavigate).toHaveBeenCalledWith('ImportJob', { jobId: 'job' });
});

it('shows the time and result of the last Kindle sync', async () => {
    mockLastKindleSync('done');

    await renderScreen(ImportScreen);

    expect(await screen.findByText('Kindle synced about 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByText('4 new highlights')).toBeOnTheScreen();
});

it('asks to sign in to Amazon when the extension is signed out', async () => {
    mockLastKindleSync('signed_out');

    await renderScreen(ImportScreen);

    expect(await screen.findByText(/Sign in to Amazon/)).toBeOnTheScreen();
});
