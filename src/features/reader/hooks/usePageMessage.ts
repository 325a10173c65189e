import { useEffect, useEffectEvent, useState } from 'react';

import type { PageMessage, PageMessageOf } from '@reader/protocol/pageMessages';

import type { ReaderChannel } from '../readerChannel';

/** Calls `onMessage` for each message of `type` from the page. */
export function usePageMessage<Type extends PageMessage['type']>(
    channel: ReaderChannel,
    type: Type,
    onMessage: (message: PageMessageOf<Type>) => void,
): void {
    const handleMessage = useEffectEvent((message: PageMessage) => {
        if (message.type === type) onMessage(message as PageMessageOf<Type>);
    });
    useEffect(() => channel.addListener((message) => handleMessage(message)), [channel]);
}

/** Returns the last message of `type` that arrived since the component mounted, or null. */
export function useLastPageMessage<Type extends PageMessage['type']>(
    channel: ReaderChannel,
    type: Type,
): PageMessageOf<Type> | null {
    const [message, setMessage] = useState<PageMessageOf<Type> | null>(null);
    usePageMessage(channel, type, setMessage);
    return message;
}
