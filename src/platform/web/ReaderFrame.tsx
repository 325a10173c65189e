import { type FC, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { ReaderPageViewProps } from '../readerHost';

export const ReaderFrame: FC<ReaderPageViewProps> = ({
    ref,
    html,
    title,
    hasEmbeds,
    onMessage,
}) => {
    const frameRef = useRef<HTMLIFrameElement>(null);
    useImperativeHandle(
        ref,
        () => ({ postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json, '*') }),
        [],
    );

    const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
        if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    });
    useLayoutEffect(() => {
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, []);

    return (
        <iframe
            ref={frameRef}
            title={title}
            srcDoc={html}
            // Nested frames inherit the sandbox, and video players do not run without an origin.
            sandbox={hasEmbeds ? 'allow-scripts allow-same-origin' : 'allow-scripts'}
            allow="autoplay *; encrypted-media *; fullscreen *; picture-in-picture *"
            style={{ flex: 1, width: '100%', border: 0 }}
        />
    );
};
