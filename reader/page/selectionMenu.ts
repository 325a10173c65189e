import { sendMessage } from './bridge';
import type { DocumentView } from './documentView';
import { createPassage } from './passages';
import type { SectionRegistry } from './sectionRegistry';
import { convertRangeToSpan } from '../anchoring/textIndex';
import type { MenuTarget } from '../protocol/pageMessages';

// Dragging a native selection handle fires no touch events, only `selectionchange`.
const SELECTION_DEBOUNCE_MS = 250;

export interface SelectionMenu {
    isOpen(): boolean;
    openForHighlight(highlightId: string): void;
    clearSelection(): void;
}

/** Tells the app where to show its menu: at a selection that stopped changing, or a highlight. */
export function trackSelection(view: DocumentView, registry: SectionRegistry): SelectionMenu {
    let target: MenuTarget | null = null;
    let debounceTimer: number | undefined;

    function setTarget(nextTarget: MenuTarget | null): void {
        if (nextTarget !== target) sendMessage({ type: 'menu', target: nextTarget });
        target = nextTarget;
    }

    function reportSelection(): void {
        const selection = document.getSelection();
        if (!selection || selection.isCollapsed) return;
        const range = selection.getRangeAt(0);
        const passages = registry.listSections().flatMap((section) => {
            const span = convertRangeToSpan(section.textIndex, range);
            return span ? [createPassage(view, section, span)] : [];
        });
        const bounds = getBounds(range);
        const isVisible = bounds.bottom > 0 && bounds.top < window.innerHeight;
        if (passages.length > 0 && isVisible) setTarget({ bounds, highlightId: null, passages });
    }

    function scheduleReport(): void {
        setTarget(null);
        window.clearTimeout(debounceTimer);
        debounceTimer = window.setTimeout(reportSelection, SELECTION_DEBOUNCE_MS);
    }

    document.addEventListener('selectionchange', () => {
        // The tap on a highlight also moves the caret, which must not close the menu.
        const isCaretMove = target?.highlightId && document.getSelection()?.isCollapsed;
        if (!isCaretMove) scheduleReport();
    });
    window.addEventListener('scroll', scheduleReport, { capture: true, passive: true });

    return {
        isOpen: () => target !== null,
        openForHighlight(highlightId) {
            const selector = `mark[data-highlight-id="${CSS.escape(highlightId)}"]`;
            const range = new Range();
            document.querySelectorAll(selector).forEach((mark, index) => {
                if (index === 0) range.setStartBefore(mark);
                range.setEndAfter(mark);
            });
            setTarget({ bounds: getBounds(range), highlightId, passages: [] });
        },
        clearSelection() {
            document.getSelection()?.removeAllRanges();
            setTarget(null);
        },
    };
}

function getBounds(range: Range): MenuTarget['bounds'] {
    const { top, bottom, left, width } = range.getBoundingClientRect();
    return { top, bottom, centerX: left + width / 2 };
}
