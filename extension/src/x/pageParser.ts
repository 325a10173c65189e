/** Reads X's rendered posts. Each selector lists the layout with test ids, then the one without. */
import type { Schemas } from '@/services/api/types';

import { type Post, removeDuplicatePosts } from './posts';

const TEXT_SELECTOR = '[data-testid=tweetText], .whitespace-pre-wrap[dir]';
const NAME_SELECTOR = '[data-testid=User-Name] a, [data-testid=User-Name] span, a .font-bold[dir]';
const IMAGE_SELECTOR = 'img[src^="https://pbs.twimg.com/media/"]';
const STATUS_PATH = /^(?:https:\/\/x\.com)?\/(\w+)\/status\/(\d+)/;

export function parsePagePosts(page: ParentNode): Post[] {
    const articles = [...page.querySelectorAll('article')].filter(
        (article) => !article.parentElement?.closest('article'),
    );
    return removeDuplicatePosts(articles.flatMap((article) => parseArticle(article) ?? []));
}

function parseArticle(article: Element): Post | null {
    const post = article.cloneNode(true) as Element;
    const quote = [...post.querySelectorAll('div[role=link], article')].find((element) =>
        element.querySelector(NAME_SELECTOR),
    );
    quote?.remove();

    const permalink = [...post.querySelectorAll('a[href*="/status/"]')].find(
        (link) => !link.closest(TEXT_SELECTOR),
    );
    const [, authorHandle, id] = STATUS_PATH.exec(permalink?.getAttribute('href') ?? '') ?? [];
    if (!id) return null;
    return {
        id,
        content: { ...getContent(post), authorHandle, quotedPost: quote && getContent(quote) },
    };
}

function getContent(post: Element): Schemas['CapturedQuote'] {
    const textElement = post.querySelector(TEXT_SELECTOR);
    textElement?.querySelectorAll('img').forEach((emoji) => emoji.replaceWith(emoji.alt));
    return {
        text: textElement?.textContent.trim() ?? '',
        authorName: post.querySelector(NAME_SELECTOR)?.textContent.trim(),
        imageUrls: [...post.querySelectorAll<HTMLImageElement>(IMAGE_SELECTOR)].map(
            ({ src }) => src,
        ),
    };
}
