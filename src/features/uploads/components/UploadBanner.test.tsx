import { act, screen } from '@testing-library/react-native';

import { MAX_UPLOAD_BYTES } from '@/services/api/uploadFile';
import { setNetworkType } from '@tests/fakes/network';
import { captureUploads } from '@tests/fakes/xmlHttpRequest';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { UploadBanner } from './UploadBanner';
import { MAX_MARKDOWN_BYTES } from '../sizeLimits';

let requests: ReturnType<typeof captureUploads>;

beforeEach(() => {
    requests = captureUploads();
});

function renderUpload(size = 1000, name = 'Walden.epub') {
    const upload = { name, size, directory: 'uploads/walden' };
    return renderScreen(() => (
        <UploadBanner upload={upload} waitingCount={0} onFinish={jest.fn()} />
    ));
}

async function respondWithError(status: number, code: string) {
    requests.at(-1)!.sendResponse(status, { code, message: code });
    await advanceTime(100);
}

it('shows how much has been sent', async () => {
    await renderUpload();

    act(() => requests[0]!.upload.onprogress({ loaded: 420, total: 1000 }));

    expect(screen.getByText('Uploading… 42%')).toBeOnTheScreen();
});

it('refuses a file over 100 MB without sending it', async () => {
    await renderUpload(MAX_UPLOAD_BYTES + 1);

    expect(await screen.findByText(/The limit is 100 MB/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
});

it('refuses Markdown over 5 MB without sending it', async () => {
    await renderUpload(MAX_MARKDOWN_BYTES + 1, 'Journal.md');

    expect(await screen.findByText(/limit of 5 MB/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
});

it.each([
    [413, 'archive_too_large', /500 MB/],
    [422, 'encrypted_file', /is encrypted/],
    [422, 'drm_protected', /protected by DRM/],
    [422, 'corrupt_file', /is damaged/],
    [422, 'empty_file', /is empty/],
    [422, 'unsupported_file', /opens ePub, PDF and Markdown/],
])('explains status %d %s and offers no Retry', async (status, code, expected) => {
    await renderUpload();

    await respondWithError(status, code);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('opens the Paywall on status 402', async () => {
    const { onNavigate } = await renderUpload();

    await respondWithError(402, 'subscription_required');

    expect(onNavigate).toHaveBeenCalledWith('Paywall');
});

it('sends the file again after a server error', async () => {
    await renderUpload();

    await respondWithError(503, 'unavailable');
    await advanceTime(1000);

    expect(requests).toHaveLength(2);
});

it('sends the file again on reconnecting', async () => {
    setNetworkType('NONE');
    await renderUpload();

    act(() => setNetworkType('WIFI'));
    await advanceTime(100);

    expect(requests).toHaveLength(2);
});

it('aborts the request when it is removed', async () => {
    await renderUpload();

    screen.unmount();

    expect(requests[0]!.abort).toHaveBeenCalled();
});
