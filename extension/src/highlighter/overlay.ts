import { browser } from 'wxt/browser';

import { createElement } from '@reader/page/dom';

import { OVERLAY_FONTS } from './fonts';
import overlayCss from './overlay.css?inline';
import { buildThemeCss } from '../theme/themeCss';

const HOST_TAG = 'margent-overlay';
const ISOLATED_EVENTS = ['keydown', 'keyup', 'keypress', 'click'];

let host: HTMLElement | undefined;

/** Shows `element` in a shadow root, isolated from the page's styles, and in the top layer. */
export function showInOverlay(element: HTMLElement): void {
    host ??= createHost();
    // Outside `body`, the overlay is neither indexed as text nor observed by the painter.
    if (!host.isConnected) document.documentElement.append(host);
    element.popover = 'manual';
    host.shadowRoot?.append(element);
    element.showPopover();
}

export function isOverlayEvent(event: Event): boolean {
    return event.target === host;
}

function createHost(): HTMLElement {
    const element = document.createElement(HOST_TAG);
    const shadowRoot = element.attachShadow({ mode: 'open' });
    shadowRoot.append(createElement('style', {}, buildThemeCss('[popover]'), overlayCss));
    // Browsers ignore @font-face inside a shadow root.
    const fontRules = OVERLAY_FONTS.map(({ family, weight, path }) => {
        const url = browser.runtime.getURL(`/${path}`);
        return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(${url}); }`;
    });
    element.append(createElement('style', {}, ...fontRules));

    // Typing a note must not trigger the site's keyboard shortcuts.
    for (const type of ISOLATED_EVENTS)
        shadowRoot.addEventListener(type, (event) => event.stopPropagation());
    shadowRoot.addEventListener('click', blockUntrustedEvent, { capture: true });
    return element;
}

/** Only the user may press the buttons, not the page's scripts. */
function blockUntrustedEvent(event: Event): void {
    if (!event.isTrusted) event.stopPropagation();
}
