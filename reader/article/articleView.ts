import { createHeader } from './header';
import { type ContentsTarget, createSingleSectionView } from './singleSectionView';
import { formatQuote } from '../anchoring/anchor';
import { deferEmbeds } from '../media/embeds';
import { loadImage } from '../media/images';
import { createPlayer } from '../media/player';
import type { DocumentView } from '../page/documentView';
import { createElement } from '../page/dom';
import { createProseElement } from '../page/sanitize';
import type { SectionRegistry } from '../page/sectionRegistry';
import type { ArticleSource } from '../protocol/hostMessages';

/** Renders `source.html`, below the player if it describes a video or podcast. */
export function createArticleView(source: ArticleSource, registry: SectionRegistry): DocumentView {
    const prose = createProseElement(source.html);
    deferEmbeds(prose, source.labels.playEmbed);
    for (const image of prose.querySelectorAll('img')) {
        void loadImage(image, image.dataset.source ?? '');
    }
    const section = registry.addSection(0, prose);
    const player = source.media && createPlayer(source.media, source);
    if (player) document.body.append(player.element);
    document.body.append(createElement('main', {}, createHeader(source), prose));
    return {
        ...createSingleSectionView(section, listHeadings(prose)),
        player,
    };
}

function listHeadings(prose: HTMLElement): ContentsTarget[] {
    const headings = [...prose.querySelectorAll('h1, h2, h3, h4')].filter(
        (heading) => heading.textContent.trim() !== '',
    );
    const usedTags = [...new Set(headings.map((heading) => heading.localName))].sort();
    return headings.map((element) => ({
        element,
        entry: {
            title: formatQuote(element.textContent).replace(/\n/g, ' '),
            depth: usedTags.indexOf(element.localName),
        },
    }));
}
