import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as baseTest } from '@playwright/test';

export const ARTICLE_TITLE = 'The Art of Walking';
export const ARTICLE_SENTENCE =
    'I wish to speak a word for Nature, for absolute freedom and wildness.';

const PARAGRAPH = `<p>I have met with but one or two persons in the course of my life who understood
    the art of Walking, that is, of taking walks, who had a genius, so to speak, for sauntering.
    He who sits still in a house all the time may be the greatest vagrant of all.</p>`;
const RESPONSES: Record<string, { contentType: string; body: string | Buffer }> = {
    '/walking': {
        contentType: 'text/html; charset=utf-8',
        body: `<!doctype html><html lang="en"><title>${ARTICLE_TITLE}</title><article>
            <h1>${ARTICLE_TITLE}</h1><p>${ARTICLE_SENTENCE}</p>${PARAGRAPH}
            <p><img src="/path.png" alt="A path"></p>${PARAGRAPH.repeat(3)}</article></html>`,
    },
    '/path.png': { contentType: 'image/png', body: readFileSync('public/icon-512.png') },
};

interface ArticleSite {
    articleUrl: string;
    missingUrl: string;
    /** Holds every response until the returned function is called. */
    pauseResponses(): () => void;
}

/** Adds `site`, a loopback web site with one illustrated article. */
export const test = baseTest.extend<{ site: ArticleSite }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    site: async ({}, provide) => {
        let resumption = Promise.resolve();
        const server = createServer(async (request, response) => {
            await resumption;
            const content = RESPONSES[request.url!.split('?')[0]!];
            if (content) response.setHeader('Content-Type', content.contentType).end(content.body);
            else response.writeHead(404).end();
        });
        await once(server.listen(0, '127.0.0.1'), 'listening');
        const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

        await provide({
            articleUrl: `${origin}/walking`,
            missingUrl: `${origin}/old-maps`,
            pauseResponses() {
                let resumeResponses = () => {};
                resumption = new Promise((resolve) => (resumeResponses = resolve));
                return resumeResponses;
            },
        });
        server.close().closeAllConnections();
    },
});
