/** Runs a reader page without the app, connected in the way that Android's WebView connects it. */
import { expect, type Page } from '@playwright/test';

import strings from '@/i18n/en/reader.json';
import tokens from '@/theme/tokens.json';
import { loadPageHtml, loadPdfAsset } from '@reader/pageHtml';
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
export type ReaderPage = Awaited<ReturnType<typeof openReaderPage>>;

function buildSource(document: PageDocument): OpenMessage['source'] {
    if ('file' in document)
        return { format: document.format, fileSize: document.file.length, pageLabel: strings.page };
    const header = { overline: 'example.com', title: 'An Article', byline: 'Ada' };
    const content = { html: '', media: null, transcript: [], chapters: [] };
    return { format: 'article', ...header, ...content, labels: strings.player, ...document };
}

async function readResource(document: PageDocument, resource: Resource) {
    if (resource.kind === 'pdfAsset') return loadPdfAsset(resource.fileName);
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

    async function sendMessage(message: HostMessage) {
        const eventOptions = JSON.stringify({ data: JSON.stringify(message) });
        await page.evaluate(`document.dispatchEvent(new MessageEvent('message', ${eventOptions}))`);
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
    await page.exposeFunction('postToHost', async (json: string) => {
        const message = parsePageMessage(json);
        if (!message) return;
        messages.push(message);
        if (message.type === 'location' || message.type === 'failed') resolveOpening();
        if (message.type === 'ready')
            await sendMessage({ type: 'open', source, ...defaults, ...overrides });
        if (message.type === 'resourceRequest') {
            const base64 = await readResource(document, message.resource);
            await sendMessage({ type: 'resource', requestId: message.requestId, base64 });
        }
    });
    await page.addInitScript(BRIDGE_SCRIPT);
    const body = await loadPageHtml(source.format);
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
