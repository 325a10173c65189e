import { getCachedHighlights } from '../pages/pageCache';
import { getPageKey } from '../pages/urls';
import { flushQueue } from '../queue/queue';
import { addChange } from '../queue/queueStorage';
import { queueItem, settingsItem } from '../services/storage';
import { getPostUrl, type Post } from '../x/posts';

export async function importBookmarks(posts: Post[]): Promise<void> {
    // A tab that was open when the feature was disabled still runs its scripts.
    if (!(await settingsItem.getValue()).isXEnabled) return;
    const queuedKeys = new Set((await queueItem.getValue()).map(({ pageKey }) => pageKey));
    for (const post of posts) {
        const url = getPostUrl(post);
        if (queuedKeys.has(getPageKey(url)) || (await getCachedHighlights(url))) continue;
        await addChange({ type: 'importBookmark', capture: { url, posts: [post.content] } });
    }
    await flushQueue();
}
