/** Runs a reader page without the app, connected in the way that Android's WebView connects it. */
import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import strings from '@/i18n/en/reader.json';
import tokens from '@/theme/tokens.json';
import { buildPageHtml } from '@reader/pageHtml';
import type {
    ArticleSource,
    HostMessage,
    OpenMessage,
    PageAppearance,
} from '@reader/protocol/hostMessages';
import {
    type PageMessage,
    type PageMessageOf,
    parsePageMessage,
    type Resource,
} from '@reader/protocol/pageMessages';

const PAGE_URL = 'http://reader.localhost/';

/** The event lets a benchmark time a message inside the page. */
const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
    postMessage(json) {
        dispatchEvent(new CustomEvent('pagemessage', { detail: json }));
        postToHost(json);
    },
}`;

export const DEFAULT_APPEARANCE: PageAppearance = {
    scheme: 'light',
    colors: tokens.light,
    fontSize: 18,
    marginWidth: 28,
    typeface: 'serif',
    topInset: 60,
    bottomInset: 58,
};

export type PageDocument = Partial<ArticleSource> | { format: 'epub' | 'pdf'; file: Buffer };
function buildSource(document: PageDocument): OpenMessage['source'] {
    if ('file' in document)
        return { format: document.format, fileSize: document.file.length, pageLabel: strings.page };
    const header = { overline: 'example.com', title: 'An Article', byline: 'Ada' };
    const content = { html: '', media: null, transcript: [], chapters: [] };
    return { format: 'article', ...header, ...content, labels: strings.player, ...document };
}

function readGeneratedFile(name: string) {
    return JSON.parse(readFileSync(`reader/generated/${name}.json`, 'utf8'));
}

function readResource(document: PageDocument, resource: Resource): string | null {
    if (resource.kind === 'pdfAsset')
        return readGeneratedFile('pdfAssets')[resource.fileName] ?? null;
    if (resource.kind === 'image' || !('file' in document)) return null;
    return document.file.toString('base64', resource.offset, resource.offset + resource.length);
}

/** Resolves when the page has opened `document` or failed to. Use each `page` only once. */
export async function openReaderPage(
    page: Page,
    document: PageDocument,
    overrides: Partial<OpenMessage> = {},
) {
    const source = buildSource(document);
    const defaults = {
        language: 'en',
        appearance: DEFAULT_APPEARANCE,
        highlights: [],
        position: '',
        passage: null,
    };
    const messages: PageMessage[] = [];
    // Playwright's own bindings inject a large script, which would distort the benchmarks.
    const session = await page.context().newCDPSession(page);

    async function sendMessage(message: HostMessage) {
        const eventOptions = JSON.stringify({ data: JSON.stringify(message) });
        const expression = `document.dispatchEvent(new MessageEvent('message', ${eventOptions}))`;
        await session.send('Runtime.evaluate', { expression });
    }

    function listMessages<Type extends PageMessage['type']>(type: Type) {
        return messages.filter((message): message is PageMessageOf<Type> => message.type === type);
    }

    async function waitForPassages() {
        const getTarget = () => listMessages('menu').at(-1)?.target;
        await expect.poll(getTarget).toBeTruthy();
        return getTarget()!.passages;
    }

    let resolveOpening = () => {};
    const opening = new Promise<void>((resolve) => (resolveOpening = resolve));
    session.on('Runtime.bindingCalled', async ({ name, payload }) => {
        const message = name === 'postToHost' && parsePageMessage(payload);
        if (!message) return;
        messages.push(message);
        if (message.type === 'location' || message.type === 'failed') resolveOpening();
        if (message.type === 'ready')
            await sendMessage({ type: 'open', source, ...defaults, ...overrides });
        if (message.type === 'resourceRequest') {
            const base64 = readResource(document, message.resource);
            // A test can close the page while it preloads a section.
            await sendMessage({ type: 'resource', requestId: message.requestId, base64 }).catch(
                () => {},
            );
        }
    });
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'postToHost' });
    await page.addInitScript(BRIDGE_SCRIPT);
    const body = buildPageHtml(
        source.format,
        readGeneratedFile(source.format),
        readGeneratedFile('styles'),
    );
    await page.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body }));
    await page.goto(PAGE_URL);
    await opening;

    return {
        sendMessage,
        listMessages,
        waitForPassages,
        getLastLocation: () => listMessages('location').at(-1)!,
    };
}
