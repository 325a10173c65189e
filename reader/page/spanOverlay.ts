import { createElement } from './dom';
import type { Section } from './sectionRegistry';
import type { TextSpan } from '../anchoring/anchor';
import { convertSpanToRange } from '../anchoring/textIndex';

/**
 * Tints `span` without changing its text nodes, so that a selection survives.
 * Returns a function that removes the tint.
 */
export function showSpanOverlay(section: Section, span: TextSpan, className: string): () => void {
    const overlay = createElement('div', { class: `reader-overlay ${className}` });
    const observer = new ResizeObserver(() => {
        const rects = convertSpanToRange(section.textIndex, span)?.getClientRects() ?? [];
        const origin = overlay.getBoundingClientRect();
        overlay.replaceChildren(...Array.from(rects, (rect) => createRectElement(rect, origin)));
    });
    section.element.after(overlay);
    observer.observe(document.body);
    return () => {
        observer.disconnect();
        overlay.remove();
    };
}

function createRectElement(rect: DOMRect, origin: DOMRect): HTMLElement {
    const element = createElement('div');
    element.style.left = `${rect.left - origin.left}px`;
    element.style.top = `${rect.top - origin.top}px`;
    element.style.width = `${rect.width}px`;
    element.style.height = `${rect.height}px`;
    return element;
}
