import {
    buildTimeline,
    buildTweet,
    CONVERSATION,
    renderPostWithoutTestIds,
    renderPostWithTestIds,
} from '../../../extension/testing/xPages';
import { API_PORT } from '../environment';

/** Each Playwright worker takes one of the last four ports of the run. */
export const ESSAY_PORT = API_PORT + 6 + Number(process.env.TEST_PARALLEL_INDEX ?? 0);
export const ESSAY_URL = `http://localhost:${ESSAY_PORT}/reading`;
export const ESSAY_TITLE = 'On Reading Deliberately';
export const SENTENCE = 'Books must be read as deliberately and reservedly as they were written.';
export const OTHER_SENTENCE = 'A written word is the choicest of relics.';
export const VIDEO_URL = 'https://www.youtube.com/watch?v=abcdefghijk';
export const THREAD_URL = 'https://x.com/bacon/status/101';
export const BOOKMARKS_URL = 'https://x.com/i/bookmarks';

const ESSAY_HEADS: Record<string, string> = {
    '/reading': `<style>:root { color-scheme: light dark }
        body { max-width: 36em; margin: 0 auto; padding: 16px 24px; font: 18px/1.6 sans-serif }
        h1 { line-height: 1.2 }</style>`,
    '/overriding-styles': `<style>* { font-size: 30px !important; letter-spacing: 4px !important }
        button, [popover], html > :not(body) { display: none !important }</style>`,
    '/strict-policy': `<meta http-equiv="Content-Security-Policy" content="default-src 'none'">`,
};

export function renderEssayPage({ pathname }: URL) {
    return `<!doctype html><html lang="en"><title>${ESSAY_TITLE}</title>${ESSAY_HEADS[pathname] ?? ''}
        <main><article><h1>${ESSAY_TITLE}</h1>
        <p>To read well, that is, to read true books in a true spirit, is a noble exercise, and one
        that will task the reader more than any exercise which the customs of the day esteem.</p>
        <p>It requires a training such as the athletes underwent. ${SENTENCE} It is not enough even
        to be able to speak the language of that nation by which they are written.</p>
        <p>No wonder that Alexander carried the Iliad with him on his expeditions in a precious
        casket. ${OTHER_SENTENCE} It is something at once more intimate with us and more universal
        than any other work of art. It is the work of art nearest to life itself.</p>
        </article></main></html>`;
}

export function renderYouTubePage({ pathname }: URL) {
    const captionTracks = [
        { baseUrl: 'https://www.youtube.com/api/timedtext', languageCode: 'en' },
    ];
    if (pathname === '/youtubei/v1/player') {
        return JSON.stringify({
            videoDetails: { title: 'Why We Forget', author: 'Ebbinghaus', lengthSeconds: '90' },
            captions: { playerCaptionsTracklistRenderer: { captionTracks } },
        });
    }
    if (pathname === '/api/timedtext') {
        return '<transcript><text start="0">We forget.</text><text start="60">We recall.</text></transcript>';
    }
    const chapters = ['Forgetting', 'Recall'].map((simpleText, index) => ({
        chapterRenderer: { title: { simpleText }, timeRangeStartMillis: index * 60_000 },
    }));
    return `<title>Why We Forget</title><script>var ytInitialData = ${JSON.stringify({ chapters })};</script>`;
}

export function renderXPage({ pathname, searchParams }: URL) {
    const tweets = CONVERSATION.map((post) => buildTweet(post));
    if (pathname.endsWith('/TweetDetail')) return JSON.stringify(buildTimeline(tweets));
    if (pathname.endsWith('/Bookmarks')) {
        return JSON.stringify(buildTimeline([tweets[searchParams.has('cursor') ? 3 : 0]!]));
    }
    if (pathname === '/i/bookmarks') {
        return `<button onclick="fetch('/i/api/graphql/a1/Bookmarks?cursor=2')">Load more</button><script>
            const request = new XMLHttpRequest();
            request.open('GET', '/i/api/graphql/a1/Bookmarks');
            request.send();</script>`;
    }
    if (searchParams.has('truncated')) {
        return `${renderPostWithTestIds({ ...CONVERSATION[0]!, text: 'Some books…' })}
            <script>fetch('/i/api/graphql/b2/TweetDetail')</script>`;
    }
    // Like X, the page renders only the posts that are near the viewport.
    const posts = CONVERSATION.map(
        searchParams.has('testIds') ? renderPostWithTestIds : renderPostWithoutTestIds,
    );
    return `<!doctype html><main style="height: ${posts.length * 100}vh; overflow-anchor: none"></main><script>
        const posts = ${JSON.stringify(posts)};
        setInterval(() => {
            const index = Math.round(scrollY / innerHeight);
            document.querySelector('main').innerHTML = posts.slice(index, index + 2).join('');
        }, 10);</script>`;
}
