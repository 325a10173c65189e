import maxLengths from '@/services/api/maxLengths.json';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { createButton, createElement } from '@reader/page/dom';

import { showInOverlay } from './overlay';
import type { PaintedHighlight } from './painter';
import { getRangePlacement } from './rangePlacement';
import { common, highlighter as strings } from '../i18n/en.json';

const MARGIN_PX = 12;

let submitOpenEditor: (() => void) | undefined;

/** Saves and closes the open editor, if any. Only Cancel discards the input. */
export function submitNoteEditor(): void {
    submitOpenEditor?.();
}

export function showNoteEditor(
    { highlight, range }: PaintedHighlight,
    onSave: (note: string) => void,
): void {
    submitNoteEditor();
    const textarea = createElement('textarea', {
        'aria-label': strings.note,
        placeholder: strings.notePlaceholder,
        maxlength: String(maxLengths.note),
        dir: 'auto',
    });
    const editor = createElement(
        'div',
        { class: 'note-editor', role: 'dialog', 'aria-label': strings.note },
        createElement('blockquote', { dir: 'auto' }, highlight.text),
        textarea,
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
        const note = textarea.value.trim();
        if (note !== highlight.note) onSave(note);
    };
    editor.addEventListener('keydown', ({ key, ctrlKey, metaKey, isComposing, isTrusted }) => {
        const isSubmitKey = key === 'Escape' || (key === 'Enter' && (ctrlKey || metaKey));
        if (isSubmitKey && isTrusted && !isComposing) submitNoteEditor();
    });

    const { left, width } = getRangePlacement(range);
    editor.style.cssText = `left: ${left}px; width: ${width}px; --swatch: var(--${HIGHLIGHT_COLORS[highlight.color].swatch})`;
    showInOverlay(editor);
    const maxTop = window.innerHeight - editor.offsetHeight - MARGIN_PX;
    const top = Math.min(range.getBoundingClientRect().bottom + MARGIN_PX, maxTop);
    editor.style.top = `${Math.max(MARGIN_PX, top)}px`;
    textarea.value = highlight.note;
    textarea.focus({ preventScroll: true });
}
