import { NetworkError } from '@/services/api/errors';
import { buildErrorResponse, mockApi } from '@tests/mockApi';

import { CONTENT, IMAGE_URL, setUpDownloads } from './testing/setUpDownloads';

const NEW_VERSION = '2027-02-01T00:00:00.000Z';

it('opens a downloaded item and its image without a connection', async () => {
    const { manager, files, addArticle } = await setUpDownloads();
    const item = await addArticle();
    await manager.downloadItem(item, 'kept');

    mockApi({});

    expect(await manager.openContent(item)).toMatchObject(CONTENT);
    expect(files.get(await manager.loadImage(item.id, IMAGE_URL))?.toString()).toContain('pixels');
});

it('rejects with NetworkError when there is no copy and no connection', async () => {
    const { manager, addArticle } = await setUpDownloads();
    const item = await addArticle();

    mockApi({});

    await expect(manager.openContent(item)).rejects.toThrow(NetworkError);
});

it('opens the text without waiting for images', async () => {
    const { manager, routes, addArticle } = await setUpDownloads();
    routes[`GET ${IMAGE_URL}`] = () => new Promise(() => {});

    expect(await manager.openContent(await addArticle())).toMatchObject(CONTENT);
});

it('leaves downloadedAt unset while an image is missing', async () => {
    const { manager, routes, addArticle, isDownloaded } = await setUpDownloads();
    const item = await addArticle();
    routes[`GET ${IMAGE_URL}`] = buildErrorResponse(503, 'unavailable');

    await expect(manager.downloadItem(item, 'kept')).rejects.toThrow('unavailable');

    expect(await isDownloaded(item)).toBe(false);
});

it('rejects an image that is shorter than its Content-Length', async () => {
    const { manager, addArticle } = await setUpDownloads();
    const item = await addArticle();
    globalThis.fetch = async () => new Response('pix', { headers: { 'Content-Length': '6' } });

    await expect(manager.loadImage(item.id, IMAGE_URL)).rejects.toThrow(NetworkError);
});

it('completes a download without an image that no longer exists', async () => {
    const { manager, routes, addArticle, isDownloaded } = await setUpDownloads();
    const item = await addArticle();
    routes[`GET ${IMAGE_URL}`] = buildErrorResponse(404, 'not_found');

    await manager.downloadItem(item, 'kept');

    expect(await isDownloaded(item)).toBe(true);
});

it('stores the cover', async () => {
    const { manager, prefetchCover, addArticle } = await setUpDownloads();

    await manager.downloadItem(await addArticle({ coverUrl: '/assets/cover.jpg' }), 'kept');

    expect(prefetchCover).toHaveBeenCalledWith('http://api.localhost/assets/cover.jpg');
});

it('queues no change for sync', async () => {
    const { store, manager, addArticle } = await setUpDownloads();
    const item = await addArticle();
    await store.database.runStatement('DELETE FROM pendingChanges');

    await manager.downloadItem(item, 'kept');

    expect(await store.database.selectRows('SELECT * FROM pendingChanges')).toEqual([]);
});

it('replaces a copy when the content has changed', async () => {
    const { manager, routes, addArticle } = await setUpDownloads();
    const item = await addArticle();
    await manager.downloadItem(item, 'kept');
    routes[`GET /items/${item.id}/content`] = {
        body: { ...CONTENT, contentHtml: '<p>Revised</p>' },
    };

    const content = await manager.openContent({ ...item, contentUpdatedAt: NEW_VERSION });

    expect(content.contentHtml).toBe('<p>Revised</p>');
});

it('opens an outdated copy when the new content cannot be fetched', async () => {
    const { manager, addArticle } = await setUpDownloads();
    const item = await addArticle();
    await manager.downloadItem(item, 'kept');

    mockApi({});

    expect(await manager.openContent({ ...item, contentUpdatedAt: NEW_VERSION })).toMatchObject(
        CONTENT,
    );
});

it('fetches the content again when its files have been lost', async () => {
    const { manager, files, addArticle } = await setUpDownloads();
    const item = await addArticle();
    await manager.downloadItem(item, 'kept');

    files.clear();

    expect(await manager.openContent(item)).toMatchObject(CONTENT);
});

it('fetches once for simultaneous downloads of one item', async () => {
    const { manager, routes, addArticle } = await setUpDownloads();
    const item = await addArticle();
    const getContent = jest.fn(() => ({ body: CONTENT }));
    routes[`GET /items/${item.id}/content`] = getContent;

    await Promise.all([
        manager.downloadItem(item, 'automatic'),
        manager.downloadItem(item, 'kept'),
    ]);

    expect(getContent).toHaveBeenCalledTimes(1);
});

it('downloads the file of an ePub', async () => {
    const { manager, files, routes, addArticle } = await setUpDownloads();
    const item = await addArticle({ type: 'book', fileFormat: 'epub', fileSize: 5 });
    routes[`GET /items/${item.id}/file`] = { body: 'zip' };

    const { filePath } = await manager.openContent(item);

    expect(files.get(filePath!)?.toString()).toBe('"zip"');
});

it('keeps an uploaded file without downloading it back', async () => {
    const { manager, files, addArticle, isDownloaded } = await setUpDownloads();
    const item = await addArticle({ type: 'document', fileFormat: 'pdf', fileSize: 4 });
    files.set('file:///picked.pdf', Buffer.from('%PDF'));

    await manager.copyUploadedFile(item, 'file:///picked.pdf');
    await manager.downloadItem(item, 'kept');

    expect(await isDownloaded(item)).toBe(true);
});

it('deletes the files of a removed download', async () => {
    const { manager, files, addArticle, isDownloaded } = await setUpDownloads();
    const item = await addArticle();
    await manager.downloadItem(item, 'kept');

    await manager.removeDownload(item.id);

    expect(files.size).toBe(0);
    expect(await isDownloaded(item)).toBe(false);
});
