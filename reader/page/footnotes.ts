import { formatQuote } from '../anchoring/anchor';
import { createTextIndex } from '../anchoring/textIndex';

const REFERENCE_LABEL = /^[[(]?(\d{1,4}|[a-z*†‡§])[\])]?$/;
const BACKLINK_LABEL = /^([↩↑^].?|back|return)$/i;
const MAX_FOOTNOTE_LENGTH = 4000;

/** Returns the text of the note at `target`, or null unless `link` is a footnote reference. */
export function readFootnote(link: HTMLAnchorElement, target: Element | null): string | null {
    const label = link.textContent.trim();
    const isRaised = link.closest('sup') !== null || link.querySelector('sup') !== null;
    // A number that is neither raised nor bracketed can be a chapter or page number.
    const isReference = REFERENCE_LABEL.test(label) && (isRaised || /^\W/.test(label));
    if (!isReference || !target) return null;

    const note = (target.closest('li, p, aside, dd, div') ?? target).cloneNode(true) as Element;
    for (const innerLink of note.querySelectorAll('a[href*="#"]')) {
        if (BACKLINK_LABEL.test(innerLink.textContent.trim())) innerLink.remove();
    }
    const text = formatQuote(createTextIndex(note).text);
    return text !== '' && text.length <= MAX_FOOTNOTE_LENGTH ? text : null;
}
