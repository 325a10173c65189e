import { storage } from 'wxt/utils/storage';

import { getCachedHighlights } from '../pages/savedPages';
import { getPageKey } from '../pages/urls';
import { flushQueue } from '../queue/queue';
import { addChange } from '../queue/queueStorage';
import { queueItem, settingsItem } from '../services/storage';
import { findReplyChain, getPostUrl, type Post, removeDuplicatePosts } from '../x/posts';

const MAX_OBSERVED_POST_COUNT = 1000;

const observedPostsItem = storage.defineItem<Post[]>('session:observedPosts', { fallback: [] });

export async function importBookmarks(posts: Post[]): Promise<void> {
    // A tab that was open when the feature was switched off still runs its scripts.
    if (!(await settingsItem.getValue()).isXEnabled) return;
    const queuedKeys = new Set((await queueItem.getValue()).map(({ pageKey }) => pageKey));
    for (const post of posts) {
        const url = getPostUrl(post);
        if (queuedKeys.has(getPageKey(url)) || (await getCachedHighlights(url))) continue;
        await addChange({ type: 'importBookmark', capture: { url, posts: [post.content] } });
    }
    await flushQueue();
}

/** Keeps `posts` in memory, in case the user saves their thread. */
export async function storeConversation(posts: Post[]): Promise<void> {
    const allPosts = removeDuplicatePosts([...(await observedPostsItem.getValue()), ...posts]);
    await observedPostsItem.setValue(allPosts.slice(-MAX_OBSERVED_POST_COUNT));
}

export async function getObservedThread(postId: string): Promise<Post[]> {
    return findReplyChain(await observedPostsItem.getValue(), postId);
}
