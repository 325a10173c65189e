import { createApiClient } from '@/services/api/client';
import type { Item } from '@/services/api/types';
import { createArticle } from '@tests/articles';
import { createFakeFileStorage } from '@tests/fakes/fileStorage';
import { mockApi, TEST_API_URL } from '@tests/mockApi';
import { buildUser, createTestStore } from '@tests/records';

import { createDownloadManager } from '../downloadManager';
import { findDownload } from '../downloadRepository';

export const IMAGE_URL = '/assets/pond.png';
export const CONTENT = {
    contentHtml: '<p>Walden Pond</p>',
    transcript: [],
    chapters: [],
    imageUrls: [IMAGE_URL],
};

/** A download manager on real SQLite. A test edits `routes` to change what the server answers. */
export async function setUpDownloads(userFields: Parameters<typeof buildUser>[0] = {}) {
    const store = await createTestStore(userFields);
    const connection = { apiUrl: TEST_API_URL };
    const services = {
        store,
        connection,
        api: createApiClient(connection),
        initialUser: buildUser(),
    };
    const files = new Map<string, Buffer>();
    const prefetchCover = jest.fn(async (_url: string) => true);
    const manager = createDownloadManager(services, createFakeFileStorage(files), prefetchCover);
    const routes: Parameters<typeof mockApi>[0] = { [`GET ${IMAGE_URL}`]: { body: 'pixels' } };
    mockApi(routes);

    return {
        store,
        files,
        routes,
        manager,
        prefetchCover,
        async addArticle(fields: Partial<Item> = {}) {
            const item = await createArticle(store, fields);
            routes[`GET /items/${item.id}/content`] = { body: CONTENT };
            return item;
        },
        async isDownloaded(item: Item) {
            return Boolean((await findDownload(store.database, item.id))?.downloadedAt);
        },
    };
}
