import { Check, CircleAlert, createElement as createIcon } from 'lucide';

import { createButton, createElement } from '@reader/page/dom';

import { showInOverlay } from './overlay';
import { highlighter as strings, results } from '../i18n/en.json';
import type { SendResult } from '../queue/entries';

const DURATION_MS = 4000;
// For a toast with `isWarning` or `onUndo`.
const LONG_DURATION_MS = 8000;

interface ToastOptions {
    isWarning?: boolean;
    onUndo?: () => void;
}

let visibleToast: HTMLElement | undefined;

export function showToast(message: string, { isWarning, onUndo }: ToastOptions): void {
    const toast = createElement(
        'div',
        { class: 'toast', role: isWarning ? 'alert' : 'status' },
        createIcon(isWarning ? CircleAlert : Check, {
            width: 20,
            height: 20,
            'aria-hidden': 'true',
        }),
        createElement('span', {}, message),
    );
    if (onUndo) {
        const handleUndo = (): void => {
            toast.remove();
            onUndo();
        };
        toast.append(createButton({}, handleUndo, strings.undo));
    }
    visibleToast?.remove();
    visibleToast = toast;
    showInOverlay(toast);
    window.setTimeout(() => toast.remove(), isWarning || onUndo ? LONG_DURATION_MS : DURATION_MS);
}

export function showResult(result: SendResult): void {
    showToast(results[result], { isWarning: result !== 'sent' });
}
