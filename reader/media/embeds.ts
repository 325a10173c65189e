import { createButton, createElement } from '../page/dom';
import { isEmbedUrl } from '../protocol/embedOrigins';

export function createEmbedFrame(
    url: string,
    parameters: Record<string, string>,
): HTMLIFrameElement {
    const frameUrl = new URL(url);
    for (const [name, value] of Object.entries({
        autoplay: '1',
        playsinline: '1',
        ...parameters,
    })) {
        frameUrl.searchParams.set(name, value);
    }
    return createElement('iframe', {
        src: frameUrl.href,
        title: frameUrl.hostname,
        allow: 'autoplay; encrypted-media; fullscreen; picture-in-picture',
        sandbox: 'allow-scripts allow-same-origin',
        // YouTube refuses to play without a referrer.
        referrerpolicy: 'strict-origin',
    });
}

/** Replaces each iframe with a button, so that no video site is contacted before a tap. */
export function deferEmbeds(prose: HTMLElement, playLabel: string): void {
    for (const frame of prose.querySelectorAll('iframe')) {
        const url = frame.getAttribute('src') ?? '';
        if (!isEmbedUrl(url)) {
            frame.remove();
            continue;
        }
        const container = createElement('div', { class: 'reader-embed' });
        const handlePlay = (): void => container.replaceChildren(createEmbedFrame(url, {}));
        container.append(
            createButton({ class: 'reader-play', 'aria-label': playLabel }, handlePlay),
        );
        frame.replaceWith(container);
    }
}
