import DOMPurify from 'dompurify';

import { createElement } from './dom';

const ALLOWED_TAGS = `a abbr article aside audio b bdi blockquote br caption cite code col colgroup
    dd del details dfn div dl dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hr i iframe
    img ins kbd li ol p pre q rp rt ruby s samp section small source span strong sub summary sup
    table tbody td tfoot th thead time tr u ul var video wbr
    math mfrac mi mn mo mover mroot mrow mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr
    munder munderover`.split(/\s+/);
const ALLOWED_ATTRIBUTES = `alt class colspan controls dir display height href id lang name
    reversed rowspan src start title type width`.split(/\s+/);
/** DOMPurify adds this to each `id` and `name`, so that content cannot shadow a global. */
const ID_PREFIX = 'user-content-';

/** Returns a container with the allowed markup of `content`. Its images have not started loading. */
export function createProseElement(content: string | Node): HTMLElement {
    const fragment =
        DOMPurify.sanitize(content, {
            ALLOWED_TAGS,
            ALLOWED_ATTR: ALLOWED_ATTRIBUTES,
            ALLOW_DATA_ATTR: false,
            SANITIZE_NAMED_PROPS: true,
            RETURN_DOM_FRAGMENT: true,
        }) ?? new DocumentFragment();
    for (const image of fragment.querySelectorAll('img')) {
        image.dataset.source = image.getAttribute('src') ?? '';
        image.removeAttribute('src');
    }
    for (const table of fragment.querySelectorAll('table')) {
        // A table of one column only lays out text, as older books do for verse.
        if (!table.querySelector('th, td + td')) continue;
        const scroller = createElement('div', { class: 'reader-table', tabindex: '0' });
        table.replaceWith(scroller);
        scroller.append(table);
    }
    for (const block of fragment.querySelectorAll('p, li, h1, h2, h3, h4')) {
        if (!block.closest('[dir]')) block.setAttribute('dir', 'auto');
    }
    return createElement('div', { class: 'reader-prose' }, fragment);
}

/** Returns the element of a prose element that the URL `fragment` (without "#") refers to. */
export function findFragmentTarget(prose: Element, fragment: string): Element | null {
    const id = CSS.escape(ID_PREFIX + fragment);
    return prose.querySelector(`[id="${id}"], a[name="${id}"]`);
}
