import type { ComponentType, Ref } from 'react';

export interface ReaderPageHandle {
    postMessage(json: string): void;
}

export interface ReaderPageViewProps {
    ref: Ref<ReaderPageHandle>;
    html: string;
    /** Names the view for screen readers. */
    title: string;
    /** Whether the page can contain a video player of another site. */
    hasEmbeds: boolean;
    onMessage: (json: string) => void;
}

/** Runs a reader page: in a WebView on a phone, and in a sandboxed iframe in a browser. */
export interface ReaderHost {
    PageView: ComponentType<ReaderPageViewProps>;
}
