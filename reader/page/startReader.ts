import { Mutex } from 'async-mutex';

import { applyAppearance } from './appearance';
import { connectToHost, sendMessage } from './bridge';
import type { DocumentView } from './documentView';
import { getElementTop, scrollToReadingLine } from './geometry';
import { showPassage } from './passages';
import { trackScrolling } from './scrollTracker';
import { createSectionRegistry, type SectionRegistry } from './sectionRegistry';
import { trackSelection } from './selectionMenu';
import { createSpeechCursor } from './speechCursor';
import { handleTaps } from './taps';
import type { DocumentSource, HostMessage, OpenMessage } from '../protocol/hostMessages';

type ViewFactory<Source> = (source: Source, registry: SectionRegistry) => Promise<DocumentView>;
type MessageHandler = (message: HostMessage) => Promise<void> | void;

/** The entry point of a reader page. It handles the app's messages one at a time, in order. */
export function startReader<Source extends DocumentSource>(createView: ViewFactory<Source>): void {
    const mutex = new Mutex();
    let handleMessage: MessageHandler | undefined;

    async function openDocument(message: OpenMessage): Promise<void> {
        try {
            document.documentElement.lang = message.language ?? '';
            applyAppearance(message.appearance);
            const registry = createSectionRegistry(message.highlights);
            const view = await createView(message.source as Source, registry);
            await showInitialLocation(view, message);
            sendMessage({
                type: 'opened',
                contents: view.contents,
                sectionCount: view.sectionCount,
            });
            handleMessage = createMessageHandler(view, registry);
        } catch (error) {
            console.error(error);
            sendMessage({ type: 'failed' });
        }
    }

    connectToHost((message) =>
        mutex.runExclusive(() =>
            message.type === 'open' ? openDocument(message) : handleMessage?.(message),
        ),
    );
    sendMessage({ type: 'ready' });
}

async function showInitialLocation(view: DocumentView, message: OpenMessage): Promise<void> {
    if (message.passage) {
        if (await showPassage(view, message.passage)) return;
        sendMessage({ type: 'passageMissing' });
    }
    await view.restorePosition(message.position);
}

function createMessageHandler(view: DocumentView, registry: SectionRegistry): MessageHandler {
    const { runNavigation } = trackScrolling(view);
    const menu = trackSelection(view, registry);
    const speechCursor = createSpeechCursor(view);
    handleTaps(menu, (link) => runNavigation(() => view.followLink(link)));

    /** Speech continues from where `navigate` leads. */
    function runJump(navigate: () => Promise<void>): Promise<void> {
        speechCursor.resetCursor();
        return runNavigation(navigate);
    }

    return (message) => {
        switch (message.type) {
            case 'setAppearance':
                return applyAppearance(message.appearance);
            case 'setHighlights':
                return registry.setHighlights(message.highlights);
            case 'setZoom':
                return view.setZoom?.(message.zoom);
            case 'clearSelection':
                return menu.clearSelection();
            case 'showContentsEntry':
                return runJump(() => view.showContentsEntry(message.entryIndex));
            case 'showSection':
                return runJump(async () => {
                    const { element } = await view.mountSection(message.sectionIndex);
                    scrollToReadingLine(getElementTop(element));
                });
            case 'showPassage':
                return runJump(async () => {
                    const isFound = await showPassage(view, message.passage);
                    if (!isFound) sendMessage({ type: 'passageMissing' });
                });
            case 'advanceSpeech':
                view.player?.pausePlayback();
                return runNavigation(async () => {
                    sendMessage({ type: 'sentence', text: await speechCursor.advanceCursor() });
                });
            case 'stopSpeech':
                return speechCursor.resetCursor();
        }
    };
}
