import { captureUploads } from '@tests/fakes/xmlHttpRequest';
import { TEST_API_URL } from '@tests/mockApi';

import { NetworkError } from './errors';
import { MAX_UPLOAD_BYTES, uploadFile } from './uploadFile';

const CONNECTION = { apiUrl: TEST_API_URL, token: 'session-token' };
const ASSET = { uri: 'file:///cache/1.epub', name: 'Walden.epub', size: 400, lastModified: 0 };

function startUpload(options: Partial<Parameters<typeof uploadFile>[1]> = {}) {
    const requests = captureUploads();
    const result = uploadFile(CONNECTION, { path: '/files', asset: ASSET, ...options });
    return { request: requests[0]!, result };
}

it('sends the file by its URI, with the content type that Android requires', () => {
    const append = jest.spyOn(FormData.prototype, 'append');

    startUpload();

    expect(append).toHaveBeenLastCalledWith('file', {
        uri: 'file:///cache/1.epub',
        name: 'Walden.epub',
        type: 'application/octet-stream',
    });
});

it('sends the session token', () => {
    const { request } = startUpload();

    expect(request.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer session-token');
});

it('reports the fraction of the bytes that were sent', () => {
    const onProgress = jest.fn();
    const { request } = startUpload({ onProgress });

    request.upload.onprogress({ loaded: 100, total: 400 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves to the response body', async () => {
    const { request, result } = startUpload();

    request.sendResponse(201, { title: 'Walden' });

    expect(await result).toEqual({ title: 'Walden' });
});

it('rejects with the status and code of an error response', async () => {
    const { request, result } = startUpload();

    request.sendResponse(402, { code: 'subscription_required', message: 'The trial has ended' });

    await expect(result).rejects.toMatchObject({ status: 402, code: 'subscription_required' });
});

it('rejects with NetworkError when the connection fails', async () => {
    const { request, result } = startUpload();

    request.onerror();

    await expect(result).rejects.toThrow(NetworkError);
});

it('aborts the request when `signal` is aborted', () => {
    const controller = new AbortController();
    const { request } = startUpload({ signal: controller.signal });

    controller.abort();

    expect(request.abort).toHaveBeenCalled();
});

it('refuses a file above MAX_UPLOAD_BYTES without a request', async () => {
    const { request, result } = startUpload({ asset: { ...ASSET, size: MAX_UPLOAD_BYTES + 1 } });

    await expect(result).rejects.toMatchObject({ code: 'too_large' });
    expect(request).toBeUndefined();
});
