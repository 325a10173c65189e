import { parsePagePosts } from './pageParser';
import { findConsecutivePosts, type Post, removeDuplicatePosts } from './posts';

const RENDER_DELAY_MS = 250;
const MAX_SCROLL_COUNT = 80;

/**
 * Returns the thread of `postId` on the open page. `observedPosts` come from X's responses, and
 * replace their rendered versions, which truncate long text and links.
 */
export async function readThread(postId: string, observedPosts: Post[]): Promise<Post[]> {
    const renderedPosts = await collectRenderedThread(postId);
    if (observedPosts.length >= renderedPosts.length) return observedPosts;
    return renderedPosts.map((post) => observedPosts.find(({ id }) => id === post.id) ?? post);
}

/** X renders only the posts near the viewport, so this scrolls through the thread and back. */
async function collectRenderedThread(postId: string): Promise<Post[]> {
    const initialScrollY = window.scrollY;
    let posts: Post[] = [];
    let thread: Post[] = [];
    for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
        const top = scrollCount * window.innerHeight;
        if (top >= document.documentElement.scrollHeight) break;
        window.scrollTo({ top, behavior: 'instant' });
        await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
        posts = removeDuplicatePosts([...posts, ...parsePagePosts(document)]);
        thread = findConsecutivePosts(posts, postId);
        const hasReachedReplies = thread.length > 0 && thread.at(-1) !== posts.at(-1);
        if (hasReachedReplies) break;
    }
    window.scrollTo({ top: initialScrollY, behavior: 'instant' });
    return thread;
}
