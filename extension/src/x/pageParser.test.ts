/** @jest-environment jsdom */
import { parsePagePosts } from './pageParser';
import { findConsecutivePosts } from './posts';
import {
    CONVERSATION,
    renderPostWithoutTestIds,
    renderPostWithTestIds,
    type TestPost,
} from '../../testing/xPages';

describe.each([
    ['with test ids', renderPostWithTestIds],
    ['without test ids', renderPostWithoutTestIds],
])('the layout %s', (_, renderPost) => {
    const post = { id: '1', handle: 'ada', text: 'Hello' };

    function parsePosts(posts: TestPost[]) {
        document.body.innerHTML = posts.map(renderPost).join('');
        return parsePagePosts(document);
    }

    it('returns the id, text and author', () => {
        expect(parsePosts([post])).toEqual([
            {
                id: '1',
                content: { text: 'Hello', authorName: 'ADA', authorHandle: 'ada', imageUrls: [] },
            },
        ]);
    });

    it('nests a quoted post', () => {
        const quote = { id: '2', handle: 'bo', text: 'Quoted' };
        expect(parsePosts([{ ...post, quote }])).toMatchObject([
            {
                id: '1',
                content: { text: 'Hello', quotedPost: { text: 'Quoted', authorName: 'BO' } },
            },
        ]);
    });

    it('keeps an emoji that is rendered as an image', () => {
        expect(parsePosts([{ ...post, text: 'Read <img alt="📚">' }])[0]?.content.text).toBe(
            'Read 📚',
        );
    });

    it('does not take the id from a link in the text', () => {
        expect(parsePosts([{ ...post, text: '<a href="/bo/status/9">link</a>' }])[0]?.id).toBe('1');
    });

    it('returns one post for an article that is rendered twice', () => {
        expect(parsePosts([post, post])).toHaveLength(1);
    });

    it('ends a thread at the first reply of another author', () => {
        expect(findConsecutivePosts(parsePosts(CONVERSATION), '102').map(({ id }) => id)).toEqual([
            '101',
            '102',
            '103',
        ]);
    });
});
