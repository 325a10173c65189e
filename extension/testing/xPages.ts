/** Builds responses and markup with the structure of X's. */

export interface TestPost {
    id: string;
    handle: string;
    text: string;
    parentId?: string;
    quote?: TestPost;
}

/** A thread of three posts, another person's reply, and the author's answer to that reply. */
export const CONVERSATION: TestPost[] = [
    { id: '101', handle: 'bacon', text: 'Some books are to be tasted,' },
    { id: '102', handle: 'bacon', text: 'others to be swallowed,', parentId: '101' },
    {
        id: '103',
        handle: 'bacon',
        text: 'and some few to be chewed and digested.',
        parentId: '102',
    },
    { id: '104', handle: 'lamb', text: 'Which ones?', parentId: '103' },
    { id: '105', handle: 'bacon', text: 'Mine.', parentId: '104' },
];

export function buildTweet({ id, handle, text, parentId }: TestPost, legacyFields = {}) {
    return {
        __typename: 'Tweet',
        rest_id: id,
        core: {
            user_results: { result: { core: { name: handle.toUpperCase(), screen_name: handle } } },
        },
        legacy: { full_text: text, in_reply_to_status_id_str: parentId, ...legacyFields },
    };
}

export function buildTimeline(results: object[]) {
    const entries = results.map((result) => ({
        content: { itemContent: { tweet_results: { result } } },
    }));
    return { data: { timeline: { instructions: [{ entries }] } } };
}

export function renderPostWithTestIds({ id, handle, text, quote }: TestPost) {
    const renderContent = (name: string, body: string) =>
        `<div data-testid="User-Name"><span>${name.toUpperCase()}</span><span>@${name}</span></div>
        <div data-testid="tweetText">${body}</div>`;
    return `<article data-testid="tweet">${renderContent(handle, text)}
        ${quote ? `<div role="link">${renderContent(quote.handle, quote.text)}</div>` : ''}
        <a href="/${handle}/status/${id}"><time>May 16</time></a></article>`;
}

export function renderPostWithoutTestIds({ id, handle, text, quote }: TestPost): string {
    return `<article><a href="/${handle}"><div class="font-bold" dir="auto">${handle.toUpperCase()}</div></a>
        <div class="whitespace-pre-wrap" dir="auto">${text}</div>
        ${quote ? `<div role="link">${renderPostWithoutTestIds(quote)}</div>` : ''}
        <a href="/${handle}/status/${id}">Nov 11</a></article>`;
}
