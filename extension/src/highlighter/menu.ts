import {
    createElement as createIcon,
    Highlighter,
    type IconNode,
    MessageSquareText,
    Trash2,
} from 'lucide';

import { MENU_HEIGHT } from '@/features/reader/menuPlacement';
import type { HighlightColor } from '@/services/api/types';
import { HIGHLIGHT_COLORS } from '@/theme/highlightColors';
import { createButton, createElement } from '@reader/page/dom';

import { showInOverlay } from './overlay';
import { getRangePlacement } from './rangePlacement';
import { highlighter as strings } from '../i18n/en.json';

interface MenuOptions {
    range: Range;
    selectedColor: HighlightColor;
    hasNote?: boolean;
    onColorSelect(color: HighlightColor): void;
    onEditNote(): void;
    /** Set for an existing highlight. The Remove button then replaces the Highlight button. */
    onRemove?(): void;
}

let visibleMenu: { element: HTMLElement; range: Range } | undefined;

export function showMenu(options: MenuOptions): void {
    hideMenu();
    const { range, selectedColor, hasNote, onColorSelect, onEditNote, onRemove } = options;
    const noteButton = createMenuButton(MessageSquareText, strings.note, onEditNote);
    if (hasNote) Object.assign(noteButton, { className: 'has-note', ariaLabel: strings.editNote });
    const element = createElement(
        'div',
        { class: 'menu', role: 'toolbar', 'aria-label': strings.menu },
        onRemove
            ? createMenuButton(Trash2, strings.remove, onRemove)
            : createMenuButton(Highlighter, strings.highlight, () => onColorSelect(selectedColor)),
        ...(Object.keys(HIGHLIGHT_COLORS) as HighlightColor[]).map((color) =>
            createSwatch(color, options),
        ),
        createElement('span', { class: 'divider' }),
        noteButton,
    );
    // Pressing a button must not collapse the selection.
    element.addEventListener('mousedown', (event) => event.preventDefault());
    element.addEventListener('click', hideMenu);

    visibleMenu = { element, range };
    updatePosition();
    showInOverlay(element);
    window.addEventListener('scroll', updatePosition, { capture: true, passive: true });
    window.addEventListener('resize', updatePosition);
}

export function hideMenu(): void {
    if (!visibleMenu) return;
    visibleMenu.element.remove();
    visibleMenu = undefined;
    window.removeEventListener('scroll', updatePosition, { capture: true });
    window.removeEventListener('resize', updatePosition);
}

function updatePosition(): void {
    if (!visibleMenu) return;
    const { element, range } = visibleMenu;
    const { top, left, width, arrowX, side } = getRangePlacement(range);
    const bounds = range.getBoundingClientRect();
    element.dataset.side = side;
    element.style.cssText = `top: ${top}px; left: ${left}px; width: ${width}px; height: ${MENU_HEIGHT}px; --arrowX: ${arrowX}px`;
    if (bounds.bottom <= 0 || bounds.top >= window.innerHeight) element.style.visibility = 'hidden';
}

function createMenuButton(icon: IconNode, label: string, onClick: () => void): HTMLButtonElement {
    const button = createButton({}, onClick, label);
    button.prepend(createIcon(icon, { width: 16, height: 16, 'aria-hidden': 'true' }));
    return button;
}

function createSwatch(
    color: HighlightColor,
    { selectedColor, onColorSelect }: MenuOptions,
): HTMLButtonElement {
    const attributes = {
        class: 'swatch',
        'aria-label': strings.colors[color],
        'aria-pressed': String(color === selectedColor),
    };
    const button = createButton(attributes, () => onColorSelect(color));
    button.style.setProperty('--swatch', `var(--${HIGHLIGHT_COLORS[color].swatch})`);
    return button;
}
