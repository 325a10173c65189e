import { useEffect, useImperativeHandle } from 'react';

import type { ReaderPageViewProps } from '@/platform/readerHost';
import type { HostMessage } from '@reader/protocol/hostMessages';
import type { PageMessage } from '@reader/protocol/pageMessages';

/** Lets a test take the part of the reader page. */
export function createFakeReaderHost() {
    const receivedMessages: HostMessage[] = [];
    const listeners = new Set<(json: string) => void>();

    function PageView({ ref, onMessage }: ReaderPageViewProps) {
        useImperativeHandle(
            ref,
            () => ({ postMessage: (json) => receivedMessages.push(JSON.parse(json)) }),
            [],
        );
        useEffect(() => {
            listeners.add(onMessage);
            return () => void listeners.delete(onMessage);
        }, [onMessage]);
        return null;
    }

    function sendMessage(message: PageMessage) {
        listeners.forEach((listener) => listener(JSON.stringify(message)));
    }

    return { PageView, receivedMessages, sendMessage };
}
