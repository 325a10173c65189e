import { once } from 'node:events';
import {
    createServer as createHttpServer,
    type IncomingMessage,
    request as sendHttpRequest,
    type ServerResponse,
} from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import { generate as generateCertificate } from 'selfsigned';

import {
    ESSAY_PORT,
    ESSAY_URL,
    renderEssayPage,
    renderXPage,
    renderYouTubePage,
} from './sitePages';
import { buildBooks, renderNotebookPage } from '../../../extension/testing/notebookPages';
import { API_URL } from '../environment';

/** Forwards to the real server, so that a test can cut the extension's connection to it. */
export const PROXIED_API_URL = 'https://api.example.com';

const certificate = generateCertificate();

export type Sites = Awaited<ReturnType<typeof startSites>>;

/** Serves an essay, and stands in for Amazon, X and YouTube, all on loopback. */
export async function startSites() {
    const state = {
        isApiReachable: true,
        isSignedInToAmazon: true,
        books: buildBooks(),
        /** Notebook requests for this book get no response. */
        stalledAsin: '',
        requestUrls: [] as URL[],
    };

    function forwardToApi(request: IncomingMessage, response: ServerResponse) {
        if (!state.isApiReachable) return response.destroy();
        const { method, headers } = request;
        const upstream = sendHttpRequest(
            API_URL,
            { method, headers, path: request.url, agent: false },
            (result) => result.pipe(response.writeHead(result.statusCode!, result.headers)),
        );
        return request.pipe(upstream).on('error', () => response.destroy());
    }

    function serveNotebook({ searchParams }: URL, response: ServerResponse) {
        if (!state.isSignedInToAmazon) {
            response.writeHead(302, { Location: 'https://www.amazon.com/ap/signin' }).end();
        } else if (searchParams.get('asin') !== state.stalledAsin) {
            response.end(renderNotebookPage(state.books, Object.fromEntries(searchParams)));
        }
    }

    const { private: key, cert } = await certificate;
    const server = createServer({ key, cert }, (request, response) => {
        const url = new URL(request.url!, `https://${request.headers.host}`);
        state.requestUrls.push(url);
        if (url.origin === PROXIED_API_URL) return forwardToApi(request, response);
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        if (url.pathname === '/notebook') return serveNotebook(url, response);
        return response.end(url.host === 'x.com' ? renderXPage(url) : renderYouTubePage(url));
    });
    const essayServer = createHttpServer((request, response) =>
        response
            .setHeader('Content-Type', 'text/html')
            .end(renderEssayPage(new URL(request.url!, ESSAY_URL))),
    );
    await once(essayServer.listen(ESSAY_PORT, '127.0.0.1'), 'listening');
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const address = `127.0.0.1:${(server.address() as AddressInfo).port}`;
    const hosts = [
        'api.example.com',
        'read.amazon.com',
        'lesen.amazon.de',
        'x.com',
        'www.youtube.com',
    ];
    return Object.assign(state, {
        resolverRules: hosts.map((host) => `MAP ${host} ${address}`).join(', '),
        stopServers: () =>
            [server, essayServer].forEach((entry) => entry.close().closeAllConnections()),
    });
}
