import type { Schemas } from '@/services/api/types';

export interface Post {
    id: string;
    /** The post that this one replies to. Rendered pages do not show it. */
    parentId?: string;
    content: Schemas['CapturedPost'];
}

export function getPostUrl({ id, content }: Post): string {
    return `https://x.com/${content.authorHandle}/status/${id}`;
}

/** Keeps the first position and the last version of each post. */
export function removeDuplicatePosts(posts: Post[]): Post[] {
    return [...new Map(posts.map((post) => [post.id, post])).values()];
}

/** Returns the chain of one author's replies that contains `postId`, from its first post. */
export function findReplyChain(posts: Post[], postId: string): Post[] {
    const focusedPost = posts.find(({ id }) => id === postId);
    if (!focusedPost) return [];
    const authorPosts = posts.filter((post) => hasSameAuthor(post, focusedPost));
    const findParent = (post: Post): Post | undefined =>
        authorPosts.find(({ id }) => id === post.parentId);
    const findReply = (post: Post): Post | undefined =>
        authorPosts.find(({ parentId }) => parentId === post.id);

    const chain = [focusedPost];
    for (
        let post = findParent(focusedPost);
        post && !chain.includes(post);
        post = findParent(post)
    ) {
        chain.unshift(post);
    }
    for (let post = findReply(focusedPost); post && !chain.includes(post); post = findReply(post)) {
        chain.push(post);
    }
    return chain;
}

/** Returns the consecutive posts of one author around `postId`, which is how a page shows a thread. */
export function findConsecutivePosts(posts: Post[], postId: string): Post[] {
    const focusedIndex = posts.findIndex(({ id }) => id === postId);
    const focusedPost = posts[focusedIndex];
    if (!focusedPost) return [];
    const startIndex =
        posts.findLastIndex(
            (post, index) => index < focusedIndex && !hasSameAuthor(post, focusedPost),
        ) + 1;
    const endIndex = posts.findIndex(
        (post, index) => index > focusedIndex && !hasSameAuthor(post, focusedPost),
    );
    return posts.slice(startIndex, endIndex === -1 ? undefined : endIndex);
}

function hasSameAuthor(left: Post, right: Post): boolean {
    return left.content.authorHandle === right.content.authorHandle;
}
