import { storage } from 'wxt/utils/storage';

import { findReplyChain, type Post, removeDuplicatePosts } from '../x/posts';

const MAX_OBSERVED_POST_COUNT = 1000;

const observedPostsItem = storage.defineItem<Post[]>('session:observedPosts', { fallback: [] });

/** Stores `posts` for this browser session, in case the user saves their thread. */
export async function storeConversation(posts: Post[]): Promise<void> {
    const allPosts = removeDuplicatePosts([...(await observedPostsItem.getValue()), ...posts]);
    await observedPostsItem.setValue(allPosts.slice(-MAX_OBSERVED_POST_COUNT));
}

export async function getObservedThread(postId: string): Promise<Post[]> {
    return findReplyChain(await observedPostsItem.getValue(), postId);
}
