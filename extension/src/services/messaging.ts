import { defineExtensionMessaging } from '@webext-core/messaging';

import type { HighlightColor } from '@/services/api/types';

import type { ConnectError, Credentials } from './connection';
import type { Capture, HighlightChange, PageHighlight } from '../queue/changes';
import type { SendResult } from '../queue/entries';
import type { Post } from '../x/posts';

interface PageState {
    /** Null if the page is not in the library. */
    highlights: PageHighlight[] | null;
    lastColor: HighlightColor;
}

/** From content scripts to the background. No response contains the token. */
interface ContentScriptProtocol {
    getPageState(url: string): PageState;
    refreshHighlights(url: string): PageHighlight[] | null;
    changeHighlight(change: HighlightChange): SendResult;
    importBookmarks(posts: Post[]): void;
    storeConversation(posts: Post[]): void;
    getObservedThread(postId: string): Post[];
}

/** From the popup and options page to the background. */
interface ExtensionPageProtocol {
    connectAccount(credentials: Credentials): ConnectError | null;
    disconnectAccount(): void;
    saveTab(request: { tabId: number; fields: Capture }): SendResult;
    retryChanges(): void;
    discardRejectedChanges(): void;
    syncKindle(): void;
}

/** From the background to the highlighter in a tab. */
interface HighlighterProtocol {
    pingHighlighter(): boolean;
    stopHighlighter(): void;
    highlightSelection(): void;
    showResult(result: SendResult): void;
}

export const { sendMessage, onMessage } = defineExtensionMessaging<
    ContentScriptProtocol & ExtensionPageProtocol & HighlighterProtocol
>();
