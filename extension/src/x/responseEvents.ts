/** The DOM events that carry a response body from the page's world to the content script. */
export const BOOKMARKS_EVENT = 'margent:bookmarks';
export const CONVERSATION_EVENT = 'margent:conversation';

/** Matches the operation name only, because the id before it changes with each release of X. */
export function findResponseEventName(url: string): string | null {
    if (/\/graphql\/[^/]+\/(Bookmarks|BookmarkTimeline)(\?|$)/.test(url)) return BOOKMARKS_EVENT;
    return /\/graphql\/[^/]+\/TweetDetail(\?|$)/.test(url) ? CONVERSATION_EVENT : null;
}
