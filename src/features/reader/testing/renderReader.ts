import { act } from '@testing-library/react-native';

import type { Item } from '@/services/api/types';
import { listItemHighlights } from '@/services/database/highlightRepository';
import { findItem } from '@/services/database/itemRepository';
import type { PageMessage, PageMessageOf } from '@reader/protocol/pageMessages';
import { createFakeReaderHost } from '@tests/fakes/readerHost';
import { mockApi } from '@tests/mockApi';
import { createItem, createTestStore, setFields } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { ReaderScreen } from '../screens/ReaderScreen';

const CONTENT = {
    contentHtml: '<p>Simplify.</p>',
    transcript: null,
    chapters: null,
    imageUrls: [],
};

export function buildLocationMessage(fields: Partial<PageMessageOf<'location'>> = {}): PageMessage {
    const location = { position: 'offset:120', progress: 0.4, sectionIndex: 0, entryIndex: -1 };
    return {
        type: 'location',
        location,
        hasMoved: true,
        isAtEnd: false,
        scrollDirection: null,
        ...fields,
    };
}

/** Opens an article with `itemFields` in the reader. The test sends the messages of the page. */
export async function renderReader(
    itemFields: Partial<Item> = {},
    { isServerReachable = true } = {},
) {
    const store = await createTestStore();
    const itemId = await createItem(store, { type: 'article', sourceUrl: 'https://example.com/a' });
    const contentUpdatedAt = new Date().toISOString();
    await setFields(store, 'item', itemId, { status: 'ready', contentUpdatedAt, ...itemFields });
    if (isServerReachable) mockApi({ [`GET /items/${itemId}/content`]: { body: CONTENT } });

    const readerHost = createFakeReaderHost();
    const rendered = await renderScreen(ReaderScreen, {
        store,
        params: { itemId },
        adapters: { readerHost },
    });
    async function sendPageMessage(message: PageMessage) {
        act(() => readerHost.sendMessage(message));
        await advanceTime(10);
    }
    // The item, its content and the page load one after another, with a render between.
    for (let step = 0; step < 3; step++) await advanceTime(10);
    await sendPageMessage({ type: 'ready' });
    await sendPageMessage({ type: 'opened', contents: [], sectionCount: 1 });
    await sendPageMessage(buildLocationMessage({ hasMoved: false }));

    return {
        ...rendered,
        itemId,
        sendPageMessage,
        hostMessages: readerHost.receivedMessages,
        getItem: () => findItem(store.database, itemId),
        listHighlights: () => listItemHighlights(store.database, itemId),
    };
}
