import type { Item, User } from '@/services/api/types';
import { buildErrorResponse } from '@tests/mockApi';
import { setFields } from '@tests/records';

import { runAutoDownload } from './autoDownload';
import { IMAGE_URL, setUpDownloads } from './testing/setUpDownloads';

const EARLIER_TIMESTAMP = '2020-01-01T00:00:00.000Z';

async function setUpAutoDownload(userFields: Partial<User> = {}) {
    const context = await setUpDownloads({ autoDownloadCount: 1, ...userFields });
    const runDownloads = (isAllowed = true) =>
        runAutoDownload(context.store.database, context.manager, async () => isAllowed);
    return { ...context, runDownloads };
}

it('downloads only the newest autoDownloadCount items', async () => {
    const { addArticle, isDownloaded, runDownloads } = await setUpAutoDownload();
    const olderItem = await addArticle({ createdAt: EARLIER_TIMESTAMP });
    const newerItem = await addArticle();

    await runDownloads();

    expect([await isDownloaded(olderItem), await isDownloaded(newerItem)]).toEqual([false, true]);
});

it.each<[Partial<Item>, boolean]>([
    [{ type: 'newsletter' }, true],
    [{ type: 'video' }, true],
    [{ type: 'podcast' }, true],
    [{ type: 'book' }, false],
    [{ type: 'document' }, false],
    [{ status: 'fetching' }, false],
    [{ deletedAt: EARLIER_TIMESTAMP }, false],
])('downloads an item with %j: %s', async (fields, expected) => {
    const { addArticle, isDownloaded, runDownloads } = await setUpAutoDownload();
    const item = await addArticle(fields);

    await runDownloads();

    expect(await isDownloaded(item)).toBe(expected);
});

it('downloads nothing when it is switched off', async () => {
    const { addArticle, files, runDownloads } = await setUpAutoDownload({
        isAutoDownloadEnabled: false,
    });
    await addArticle();

    await runDownloads();

    expect(files.size).toBe(0);
});

it('continues after an item that fails', async () => {
    const { addArticle, isDownloaded, routes, runDownloads } = await setUpAutoDownload({
        autoDownloadCount: 2,
    });
    const olderItem = await addArticle({ createdAt: EARLIER_TIMESTAMP });
    routes[`GET /items/${(await addArticle()).id}/content`] = buildErrorResponse(500, 'internal');

    await runDownloads();

    expect(await isDownloaded(olderItem)).toBe(true);
});

it('completes an interrupted download on the next run', async () => {
    const { addArticle, isDownloaded, routes, runDownloads } = await setUpAutoDownload();
    const item = await addArticle();
    delete routes[`GET ${IMAGE_URL}`];
    await runDownloads();

    routes[`GET ${IMAGE_URL}`] = { body: 'pixels' };
    await runDownloads();

    expect(await isDownloaded(item)).toBe(true);
});

it('does not restore a download that the user removed', async () => {
    const { addArticle, isDownloaded, manager, runDownloads } = await setUpAutoDownload();
    const item = await addArticle();
    await runDownloads();
    await manager.removeDownload(item.id);

    await runDownloads();

    expect(await isDownloaded(item)).toBe(false);
});

it('deletes the files of a purged item', async () => {
    const { store, addArticle, files, manager, runDownloads } = await setUpAutoDownload();
    await manager.downloadItem(await addArticle(), 'kept');
    await store.database.runStatement('DELETE FROM items');

    await runDownloads(false);

    expect(files.size).toBe(0);
});

describe('when a newer item takes the last slot', () => {
    let context: Awaited<ReturnType<typeof setUpAutoDownload>>;
    let item: Item;

    beforeEach(async () => {
        context = await setUpAutoDownload();
        item = await context.addArticle({ createdAt: EARLIER_TIMESTAMP });
        await context.runDownloads();
        await context.addArticle();
    });

    async function isDownloadedAfterRun(isAllowed = true) {
        await context.runDownloads(isAllowed);
        return context.isDownloaded(item);
    }

    it('evicts an automatic copy', async () => {
        expect(await isDownloadedAfterRun()).toBe(false);
    });

    it('keeps the copy until its replacement may be downloaded', async () => {
        expect(await isDownloadedAfterRun(false)).toBe(true);
    });

    it('spares an item that is in progress', async () => {
        await setFields(context.store, 'item', item.id, { progress: 0.3 });

        expect(await isDownloadedAfterRun()).toBe(true);
    });

    it('spares an item that was downloaded by hand', async () => {
        await context.manager.downloadItem(item, 'kept');

        expect(await isDownloadedAfterRun()).toBe(true);
    });

    it('spares an item that was opened', async () => {
        await context.manager.openContent(item);

        expect(await isDownloadedAfterRun()).toBe(true);
    });
});
