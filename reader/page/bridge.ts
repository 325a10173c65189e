import { Semaphore } from 'async-mutex';

import type { HostMessage } from '../protocol/hostMessages';
import type { PageMessage, Resource } from '../protocol/pageMessages';

export const MAX_CHUNK_SIZE = 512 * 1024;
const MAX_PENDING_CHUNK_COUNT = 8;

const chunkSemaphore = new Semaphore(MAX_PENDING_CHUNK_COUNT);
const pendingRequests = new Map<number, (base64: string | null) => void>();
let nextRequestId = 0;

declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(json: string): void };
    }
}

export function sendMessage(message: PageMessage): void {
    const json = JSON.stringify(message);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
    else window.parent.postMessage(json, '*');
}

/** Passes the app's messages to `onMessage`, until the returned function is called. */
export function connectToHost(onMessage: (message: HostMessage) => void): () => void {
    function handleEvent(event: MessageEvent<string>): void {
        // The native WebView dispatches events with no origin. Embedded players have one.
        const isFromParent = window.parent !== window && event.source === window.parent;
        if (event.origin !== '' && !isFromParent) return;
        const message = JSON.parse(event.data) as HostMessage;
        if (message.type === 'resource') pendingRequests.get(message.requestId)?.(message.base64);
        else onMessage(message);
    }
    // iOS dispatches on `window` and Android on `document`. A capturing listener receives both.
    window.addEventListener('message', handleEvent, true);
    return () => window.removeEventListener('message', handleEvent, true);
}

export async function requestResource(resource: Resource): Promise<Uint8Array<ArrayBuffer>> {
    const requestId = nextRequestId++;
    const base64 = await new Promise<string | null>((resolve) => {
        pendingRequests.set(requestId, resolve);
        sendMessage({ type: 'resourceRequest', requestId, resource });
    });
    pendingRequests.delete(requestId);
    if (base64 === null && resource.kind === 'fileRange') sendMessage({ type: 'failed' });
    if (base64 === null) throw new Error(`resource is unavailable: ${JSON.stringify(resource)}`);
    return decodeBase64(base64);
}

/** Reads bytes `start` to `end` of the open file, in messages of at most MAX_CHUNK_SIZE bytes. */
export async function readFileRange(start: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = new Uint8Array(end - start);
    for (let offset = start; offset < end; offset += MAX_CHUNK_SIZE) {
        const length = Math.min(MAX_CHUNK_SIZE, end - offset);
        const chunk = await chunkSemaphore.runExclusive(() =>
            requestResource({ kind: 'fileRange', offset, length }),
        );
        bytes.set(chunk, offset - start);
    }
    return bytes;
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
    const binary = atob(base64);
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
    return bytes;
}
