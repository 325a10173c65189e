import type { ReaderPageHandle } from '@/platform/readerHost';
import type { HostMessage } from '@reader/protocol/hostMessages';
import { type PageMessage, parsePageMessage } from '@reader/protocol/pageMessages';

/** Carries typed messages between the hooks of one reader and its page. */
export interface ReaderChannel {
    attachPage(page: ReaderPageHandle | null): void;
    sendMessage(message: HostMessage): void;
    /** Passes `json` to the listeners, if it is a valid PageMessage. */
    receiveMessage(json: string): void;
    /** Returns a function that removes `listener`. */
    addListener(listener: (message: PageMessage) => void): () => void;
}

export function createReaderChannel(): ReaderChannel {
    const listeners = new Set<(message: PageMessage) => void>();
    let attachedPage: ReaderPageHandle | null = null;
    return {
        attachPage(page) {
            attachedPage = page;
        },
        sendMessage: (message) => attachedPage?.postMessage(JSON.stringify(message)),
        receiveMessage(json) {
            const message = parsePageMessage(json);
            if (message) listeners.forEach((listener) => listener(message));
        },
        addListener(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
