import { v4 as generateUuid } from 'uuid';

import maxLengths from '@/services/api/maxLengths.json';
import type { HighlightColor } from '@/services/api/types';
import { createAnchor, formatQuote } from '@reader/anchoring/anchor';
import { convertRangeToSpan, createTextIndex } from '@reader/anchoring/textIndex';

import type { HighlightStore } from './highlightStore';
import { showMenu } from './menu';
import { showNoteEditor } from './noteEditor';
import type { PaintedHighlight } from './painter';
import { showToast } from './toast';
import { highlighter as strings } from '../i18n/en.json';
import type { PageHighlight } from '../queue/changes';

/** Returns the selected text's range, unless the user is editing that text. */
export function getSelectedRange(): Range | null {
    const selection = document.getSelection();
    if (!selection || selection.isCollapsed || document.activeElement?.matches(':read-write'))
        return null;
    const range = selection.getRangeAt(0).cloneRange();
    return range.toString().trim() === '' ? null : range;
}

export function createHighlight(
    store: HighlightStore,
    range: Range,
    color: HighlightColor,
): PageHighlight | null {
    const textIndex = createTextIndex(document.body);
    const span = convertRangeToSpan(textIndex, range);
    if (!span) return null;
    const anchor = createAnchor(textIndex.text, span);
    const text = formatQuote(anchor.quote);
    if ([...text].length > maxLengths.highlightText) {
        showToast(strings.tooLong, { isWarning: true });
        return null;
    }

    const highlight = {
        id: generateUuid(),
        text,
        color,
        note: '',
        anchor: JSON.stringify(anchor),
        sortOrder: span.start,
    };
    document.getSelection()?.removeAllRanges();
    void store.submitChange({ type: 'createHighlight', url: location.href, highlight });
    return highlight;
}

export function openSelectionMenu(store: HighlightStore, range: Range): void {
    showMenu({
        range,
        selectedColor: store.getLastColor(),
        onColorSelect: (color) => createHighlight(store, range, color),
        onEditNote() {
            const highlight = createHighlight(store, range, store.getLastColor());
            if (highlight) editNote(store, { highlight, range });
        },
    });
}

export function openHighlightMenu(
    store: HighlightStore,
    { highlight, range }: PaintedHighlight,
): void {
    const target = { url: location.href, highlight };
    showMenu({
        range,
        selectedColor: highlight.color,
        hasNote: highlight.note !== '',
        onColorSelect: (color) =>
            store.submitChange({ ...target, type: 'updateHighlight', fields: { color } }),
        onEditNote: () => editNote(store, { highlight, range }),
        onRemove() {
            void store.submitChange({ ...target, type: 'deleteHighlight' });
            showToast(strings.removed, {
                onUndo: () => store.submitChange({ ...target, type: 'restoreHighlight' }),
            });
        },
    });
}

function editNote(store: HighlightStore, paintedHighlight: PaintedHighlight): void {
    const target = { url: location.href, highlight: paintedHighlight.highlight };
    showNoteEditor(paintedHighlight, (note) =>
        store.submitChange({ ...target, type: 'updateHighlight', fields: { note } }),
    );
}
