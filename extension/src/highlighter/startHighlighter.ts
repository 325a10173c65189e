import type { ContentScriptContext } from 'wxt/utils/content-script-context';

import { hasSelection } from '@reader/page/dom';

import { createHighlight, getSelectedRange, openHighlightMenu, openSelectionMenu } from './actions';
import { createHighlightStore, type HighlightStore } from './highlightStore';
import { hideMenu } from './menu';
import { submitNoteEditor } from './noteEditor';
import { isOverlayEvent } from './overlay';
import { createPainter, type Painter } from './painter';
import { showResult } from './toast';
import { getPageKey } from '../pages/urls';
import { onMessage } from '../services/messaging';

const SELECTION_DEBOUNCE_MS = 150;

/** On a page without highlights this only adds listeners and asks the background for the cache. */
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

/** Opens the menu once a selection made by mouse, touch or keyboard stops changing. */
function trackSelection(context: ContentScriptContext, store: HighlightStore): void {
    let isPointerDown = false;
    let hadSelection = false;
    let debounceTimer: number | undefined;

    function handleSelectionChange(): void {
        window.clearTimeout(debounceTimer);
        // The click on a highlight also moves the caret, which must not close its menu.
        if (hadSelection) hideMenu();
        hadSelection = hasSelection();
        if (!hadSelection || isPointerDown) return;
        debounceTimer = window.setTimeout(() => {
            const range = getSelectedRange();
            if (range) openSelectionMenu(store, range);
        }, SELECTION_DEBOUNCE_MS);
    }

    function handlePointerEnd(event: Event): void {
        isPointerDown = false;
        if (!isOverlayEvent(event)) handleSelectionChange();
    }

    function handlePointerDown(event: Event): void {
        if (isOverlayEvent(event)) return;
        isPointerDown = true;
        hideMenu();
        submitNoteEditor();
    }

    context.addEventListener(document, 'selectionchange', handleSelectionChange);
    context.addEventListener(window, 'pointerdown', handlePointerDown, { capture: true });
    for (const type of ['pointerup', 'pointercancel', 'contextmenu'] as const) {
        context.addEventListener(window, type, handlePointerEnd, { capture: true });
    }
    context.addEventListener(window, 'keydown', ({ key }) => key === 'Escape' && hideMenu());
    handleSelectionChange();
}

function trackHighlightClicks(
    context: ContentScriptContext,
    store: HighlightStore,
    painter: Painter,
): void {
    context.addEventListener(document, 'click', (event) => {
        const painted = painter.findHighlightAt(event.clientX, event.clientY);
        if (!painted || !event.isTrusted || hasSelection()) return;
        const isOnControl = (event.target as Element).closest('a[href], button');
        if (!isOnControl) openHighlightMenu(store, painted);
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
