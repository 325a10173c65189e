import { sendMessage } from './bridge';
import { hasSelection } from './dom';
import type { SelectionMenu } from './selectionMenu';
import { MARK_SELECTOR } from '../anchoring/marks';

const ABSOLUTE_URL = /^[a-z][a-z\d+.-]*:/i;

/** Routes each tap to a highlight, a link or the app's bars. The page itself never navigates. */
export function handleTaps(
    menu: SelectionMenu,
    onInternalLink: (link: HTMLAnchorElement) => void,
): void {
    let wasMenuOpen = false;
    document.addEventListener('pointerdown', () => (wasMenuOpen = menu.isOpen()));

    document.addEventListener('click', (event) => {
        const element = event.target as Element;
        const link = element.closest<HTMLAnchorElement>('a[href]');
        if (link) event.preventDefault();
        if (element.closest('button, input, summary, video, audio')) return;
        if (hasSelection()) return;

        const highlightId = element.closest<HTMLElement>(MARK_SELECTOR)?.dataset.highlightId;
        const url = link?.getAttribute('href') ?? '';
        if (highlightId) menu.openForHighlight(highlightId);
        else if (wasMenuOpen) menu.clearSelection();
        else if (ABSOLUTE_URL.test(url)) sendMessage({ type: 'link', url });
        else if (link) onInternalLink(link);
        else sendMessage({ type: 'tap' });
    });
}
