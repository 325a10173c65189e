/** @jest-environment jsdom */
import { connectToHost, MAX_CHUNK_SIZE, readFileRange } from './bridge';
import type { PageMessage } from '../protocol/pageMessages';

const onMessage = jest.fn();
let disconnectFromHost: () => void;

beforeEach(() => {
    disconnectFromHost = connectToHost(onMessage.mockClear());
});
afterEach(() => disconnectFromHost());

function dispatchMessage(target: EventTarget, message: object, origin = '') {
    target.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message), origin }));
}

/** Answers requests from `file`, and returns the list that collects their lengths. */
function serveFile(file: Buffer | null) {
    const requestedLengths: number[] = [];
    window.ReactNativeWebView = {
        postMessage(json) {
            const message = JSON.parse(json) as PageMessage;
            if (message.type !== 'resourceRequest' || message.resource.kind !== 'fileRange') return;
            const { offset, length } = message.resource;
            requestedLengths.push(length);
            const base64 = file && file.toString('base64', offset, offset + length);
            dispatchMessage(window, { type: 'resource', requestId: message.requestId, base64 });
        },
    };
    return requestedLengths;
}

it('receives a message that iOS dispatches on window', () => {
    dispatchMessage(window, { type: 'clearSelection' });
    expect(onMessage.mock.calls).toEqual([[{ type: 'clearSelection' }]]);
});

it('receives a message that Android dispatches on document', () => {
    dispatchMessage(document, { type: 'clearSelection' });
    expect(onMessage.mock.calls).toEqual([[{ type: 'clearSelection' }]]);
});

it('ignores a message from an embedded frame', () => {
    dispatchMessage(window, { type: 'clearSelection' }, 'https://player.example.com');
    expect(onMessage).not.toHaveBeenCalled();
});

it('requests a long range in chunks of at most MAX_CHUNK_SIZE', async () => {
    const requestedLengths = serveFile(Buffer.alloc(3 * MAX_CHUNK_SIZE));
    await readFileRange(5, 2 * MAX_CHUNK_SIZE + 15);
    expect(requestedLengths).toEqual([MAX_CHUNK_SIZE, MAX_CHUNK_SIZE, 10]);
});

it('joins chunks into the bytes of the range', async () => {
    const file = Buffer.from(
        Array.from({ length: MAX_CHUNK_SIZE + 99 }, (_, index) => index % 251),
    );
    serveFile(file);
    const bytes = await readFileRange(7, file.length);
    expect(Buffer.from(bytes).equals(file.subarray(7))).toBe(true);
});

it('rejects when the app cannot read the file', async () => {
    serveFile(null);
    await expect(readFileRange(0, 10)).rejects.toThrow('resource is unavailable');
});
