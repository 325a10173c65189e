import { type ApiClient, readData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';

import type { Change } from './changes';
import { fetchItem } from '../pages/libraryClient';

// Typed as `object` because openapi-fetch omits a body field whose only value is null.
const RESTORE_BODY: object = { deletedAt: null } satisfies Schemas['HighlightUpdate'];

/** Every request is idempotent, so a change whose response was lost can be sent again. */
export async function sendChange(api: ApiClient, change: Change): Promise<void> {
    if ('capture' in change) {
        // A bookmark must not restore a deleted item, or replace a saved thread with one post.
        const isDuplicate =
            change.type === 'importBookmark' &&
            (await fetchItem(api, change.capture.url, { includeDeleted: true }));
        if (!isDuplicate) await api.POST('/captures', { body: change.capture });
        return;
    }

    const params = { path: { id: change.highlight.id } };
    switch (change.type) {
        case 'createHighlight': {
            const item = await readData(api.POST('/captures', { body: { url: change.url } }));
            await api.POST('/highlights', {
                body: { ...change.highlight, itemId: item.id, origin: 'extension' },
            });
            break;
        }
        case 'updateHighlight':
            await api
                .PATCH('/highlights/{id}', { params, body: change.fields })
                .catch(ignoreMissingRecord);
            break;
        case 'restoreHighlight':
            await api
                .PATCH('/highlights/{id}', { params, body: RESTORE_BODY })
                .catch(ignoreMissingRecord);
            break;
        case 'deleteHighlight':
            await api.DELETE('/highlights/{id}', { params }).catch(ignoreMissingRecord);
    }
}

/** Another device may have deleted the highlight while its change was queued. */
function ignoreMissingRecord(error: unknown): void {
    if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'gone')) throw error;
}
