import { createElement } from '../page/dom';
import type { ArticleSource } from '../protocol/hostMessages';

export function createHeader({ overline, title, byline, media }: ArticleSource): HTMLElement {
    return createElement(
        'header',
        { class: media ? 'reader-header reader-header-compact' : 'reader-header' },
        createElement('p', { class: 'reader-overline' }, overline),
        createElement('h1', { dir: 'auto' }, title),
        createElement('p', { class: 'reader-byline', dir: 'auto' }, byline),
    );
}
