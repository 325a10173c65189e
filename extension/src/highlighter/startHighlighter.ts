import type { ContentScriptContext } from 'wxt/utils/content-script-context';

import { hasSelection } from '@reader/page/dom';

import { createHighlight, getSelectedRange, openHighlightMenu } from './actions';
import { createHighlightStore, type HighlightStore } from './highlightStore';
import { hideMenu } from './menu';
import { submitNoteEditor } from './noteEditor';
import { createPainter, type Painter } from './painter';
import { showResult } from './toast';
import { trackSelection } from './trackSelection';
import { getPageKey } from '../pages/urls';
import { onMessage } from '../services/messaging';

/** On a page without highlights this only adds listeners and sends one `getPageState` message. */
export function startHighlighter(context: ContentScriptContext): void {
    const painter = createPainter();
    const store = createHighlightStore((highlights) =>
        painter.paintHighlights(context.signal.aborted ? [] : highlights),
    );
    const initialLoad = store.loadHighlights();
    trackSelection(context, store);
    trackHighlightClicks(context, store, painter);
    trackNavigation(context, store);

    const unsubscribeFunctions = [
        onMessage('pingHighlighter', () => true),
        onMessage('stopHighlighter', () => context.abort()),
        onMessage('showResult', ({ data }) => showResult(data)),
        onMessage('highlightSelection', async () => {
            await initialLoad;
            const range = getSelectedRange();
            if (range) createHighlight(store, range, store.getLastColor());
        }),
    ];
    context.onInvalidated(() => {
        hideMenu();
        painter.paintHighlights([]);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    });
}

function trackHighlightClicks(
    context: ContentScriptContext,
    store: HighlightStore,
    painter: Painter,
): void {
    context.addEventListener(document, 'click', (event) => {
        const paintedHighlight = painter.findHighlightAt(event.clientX, event.clientY);
        if (!paintedHighlight || !event.isTrusted || hasSelection()) return;
        const isOnControl = (event.target as Element).closest('a[href], button');
        if (!isOnControl) openHighlightMenu(store, paintedHighlight);
    });
}

function trackNavigation(context: ContentScriptContext, store: HighlightStore): void {
    let pageKey = getPageKey(location.href);

    function handleLocationChange(): void {
        if (getPageKey(location.href) === pageKey) return;
        pageKey = getPageKey(location.href);
        hideMenu();
        submitNoteEditor();
        void store.loadHighlights();
    }

    // The event precedes the change of `location`.
    context.addEventListener(window, 'wxt:locationchange', () =>
        context.setTimeout(handleLocationChange, 0),
    );
    // Going back or forward changes `location` later than that.
    context.addEventListener(window, 'popstate', handleLocationChange);
    context.addEventListener(window, 'pagehide', submitNoteEditor);
}
