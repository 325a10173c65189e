import fc from 'fast-check';

import { findReplyChain } from './posts';
import { parseResponsePosts } from './responseParser';
import { buildTimeline, buildTweet, CONVERSATION } from '../../testing/xPages';

const post = { id: '1', handle: 'ada', text: 'Short' };
const tweet = buildTweet(post);

function parseContent(result: object) {
    return parseResponsePosts(buildTimeline([result]))[0]?.content;
}

it('prefers the long text of a post', () => {
    const note_tweet = { note_tweet_results: { result: { text: 'Long' } } };
    expect(parseContent({ ...tweet, note_tweet })?.text).toBe('Long');
});

it('unwraps a post with limited visibility', () => {
    expect(parseContent({ __typename: 'TweetWithVisibilityResults', tweet })?.text).toBe('Short');
});

it('returns the original of a repost', () => {
    const repost = buildTweet(
        { id: '2', handle: 'bo', text: 'RT @ada: Sh…' },
        { retweeted_status_result: { result: tweet } },
    );
    expect(parseContent(repost)).toMatchObject({ text: 'Short', authorHandle: 'ada' });
});

it('includes a quoted post', () => {
    expect(
        parseContent({ ...tweet, quoted_status_result: { result: tweet } })?.quotedPost?.text,
    ).toBe('Short');
});

it('skips a deleted post', () => {
    expect(parseContent({ __typename: 'TweetTombstone' })).toBeUndefined();
});

it('expands shortened links', () => {
    const entities = { urls: [{ url: 'https://t.co/a', expanded_url: 'https://example.com/$&' }] };
    expect(
        parseContent(buildTweet({ ...post, text: 'See https://t.co/a' }, { entities }))?.text,
    ).toBe('See https://example.com/$&');
});

it('replaces a media link with its image', () => {
    const entities = {
        media: [{ url: 'https://t.co/a', media_url_https: 'https://example.com/a.jpg' }],
    };
    expect(
        parseContent(buildTweet({ ...post, text: 'See https://t.co/a' }, { entities })),
    ).toMatchObject({ text: 'See', imageUrls: ['https://example.com/a.jpg'] });
});

it('unescapes the text once', () => {
    expect(parseContent(buildTweet({ ...post, text: '&lt;b&gt; &amp;lt;' }))?.text).toBe(
        '<b> &lt;',
    );
});

it('returns no post for a result of unknown structure', () => {
    fc.assert(
        fc.property(fc.jsonValue(), (result) => {
            expect(parseResponsePosts({ tweet_results: { result } })).toEqual([]);
        }),
    );
});

it('finds the same thread from any of its posts, in any response order', () => {
    const permutations = fc.shuffledSubarray(CONVERSATION, { minLength: CONVERSATION.length });
    fc.assert(
        fc.property(permutations, fc.constantFrom('101', '102', '103'), (entries, postId) => {
            const posts = parseResponsePosts(
                buildTimeline(entries.map((entry) => buildTweet(entry))),
            );
            expect(findReplyChain(posts, postId).map(({ id }) => id)).toEqual([
                '101',
                '102',
                '103',
            ]);
        }),
    );
});
