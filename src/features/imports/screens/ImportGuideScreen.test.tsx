import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { MAX_UPLOAD_BYTES } from '@/services/api/uploadFile';
import { setNetworkType } from '@tests/fakes/network';
import { captureUploads } from '@tests/fakes/xmlHttpRequest';
import { buildImportJob } from '@tests/importJobs';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import type { SourceName } from '../sources';
import { ImportGuideScreen } from './ImportGuideScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function renderGuide(source: SourceName) {
    return renderScreen(ImportGuideScreen, { params: { source } });
}

async function chooseFile(size = 1000) {
    const asset = { uri: 'file:///clippings.txt', name: 'My Clippings.txt', size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const requests = captureUploads();
    const { user, onNavigate } = await renderGuide('kindle');
    await user.press(screen.getByRole('button', { name: 'Choose file' }));
    await advanceTime(100);
    return { requests, onNavigate };
}

it('says how to get the file', async () => {
    await renderGuide('kobo');

    expect(
        screen.getByText(/open the \.kobo folder and copy KoboReader\.sqlite/),
    ).toBeOnTheScreen();
});

it('shows the progress of the upload', async () => {
    const { requests } = await chooseFile();

    act(() => requests[0]!.upload.onprogress({ loaded: 420, total: 1000 }));

    expect(screen.getByText('Uploading… 42%')).toBeOnTheScreen();
});

it('opens the job after the upload', async () => {
    const { requests, onNavigate } = await chooseFile();

    requests[0]!.sendResponse(201, buildImportJob({ state: 'uploaded' }));
    await advanceTime(100);

    expect(onNavigate).toHaveBeenCalledWith('ImportJob', { jobId: 'job' });
});

it('refuses a file over 100 MB without sending it', async () => {
    const { requests } = await chooseFile(MAX_UPLOAD_BYTES + 1);

    expect(screen.getByText(/The limit is 100 MB/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
});

it('disables the file picker offline and says why', async () => {
    setNetworkType('NONE');

    await renderGuide('kindle');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('keeps the token when the server is unreachable', async () => {
    const { user } = await renderGuide('readwise');

    await user.paste(screen.getByPlaceholderText('Access token'), 'secret');
    await user.press(screen.getByRole('button', { name: 'Connect' }));

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('secret')).toBeOnTheScreen();
});

it('leads from the extension guide to API tokens', async () => {
    const { user, onNavigate } = await renderGuide('x');

    await user.press(screen.getByRole('button', { name: 'Create a token' }));

    expect(onNavigate).toHaveBeenCalledWith('ApiTokens');
});
