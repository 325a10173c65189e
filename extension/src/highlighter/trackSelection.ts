import type { ContentScriptContext } from 'wxt/utils/content-script-context';

import { hasSelection } from '@reader/page/dom';

import { getSelectedRange, openSelectionMenu } from './actions';
import type { HighlightStore } from './highlightStore';
import { hideMenu } from './menu';
import { submitNoteEditor } from './noteEditor';
import { isOverlayEvent } from './overlay';

const SELECTION_DEBOUNCE_MS = 150;

/** Opens the menu once a selection made by mouse, touch or keyboard stops changing. */
export function trackSelection(context: ContentScriptContext, store: HighlightStore): void {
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
