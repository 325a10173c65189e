import maxLengths from '@/services/api/maxLengths.json';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { createButton, createElement } from '@reader/page/dom';

import { getRangePlacement } from './menu';
import { showInOverlay } from './overlay';
import type { PaintedHighlight } from './painter';
import { common, highlighter as strings } from '../i18n/en.json';

const EDGE_GAP = 12;

let submitOpenEditor: (() => void) | undefined;

/** Saves and closes the open editor, if any. Only Cancel discards what was typed. */
export function submitNoteEditor(): void {
    submitOpenEditor?.();
}

export function showNoteEditor(
    { highlight, range }: PaintedHighlight,
    onSave: (note: string) => void,
): void {
    submitNoteEditor();
    const field = createElement('textarea', {
        'aria-label': strings.note,
        placeholder: strings.notePlaceholder,
        maxlength: String(maxLengths.note),
        dir: 'auto',
    });
    const editor = createElement(
        'div',
        { class: 'note-editor', role: 'dialog', 'aria-label': strings.note },
        createElement('blockquote', { dir: 'auto' }, highlight.text),
        field,
        createElement(
            'footer',
            {},
            createButton({}, closeEditor, common.cancel),
            createButton({ class: 'filled' }, submitNoteEditor, strings.saveNote),
        ),
    );

    function closeEditor(): void {
        submitOpenEditor = undefined;
        editor.remove();
    }

    submitOpenEditor = () => {
        closeEditor();
        const note = field.value.trim();
        if (note !== highlight.note) onSave(note);
    };
    editor.addEventListener('keydown', ({ key, ctrlKey, metaKey, isComposing, isTrusted }) => {
        const isSubmitKey = key === 'Escape' || (key === 'Enter' && (ctrlKey || metaKey));
        if (isSubmitKey && isTrusted && !isComposing) submitNoteEditor();
    });

    const { left, width } = getRangePlacement(range);
    editor.style.cssText = `left: ${left}px; width: ${width}px; --swatch: var(--${HIGHLIGHT_COLORS[highlight.color].swatch})`;
    showInOverlay(editor);
    const maxTop = window.innerHeight - editor.offsetHeight - EDGE_GAP;
    const top = Math.min(range.getBoundingClientRect().bottom + EDGE_GAP, maxTop);
    editor.style.top = `${Math.max(EDGE_GAP, top)}px`;
    field.value = highlight.note;
    field.focus({ preventScroll: true });
}
