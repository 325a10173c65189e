// A service worker has no DOMParser.
import { parseHTML } from 'linkedom/worker';

import type { Schemas } from '@/services/api/types';

import { NotebookError, type NotebookQuery } from './notebookClient';

const INCOMPLETE_SELECTOR = ['empty-text', 'truncated', 'hidden']
    .map((suffix) => `.kp-notebook-highlight-${suffix}:not(.aok-hidden)`)
    .join(', ');
const COLOR_CLASS = /kp-notebook-highlight-(?!empty|truncated|hidden)(\w+)/;
/** "By: ", "Von: " or "著者： ". */
const AUTHOR_LABEL = /^[^:：]{1,12}[:：]\s*/;
const PAGE_LABEL = /(?:page|seite|página|pagina|ページ)\s*[:：]\s*(\S+)/i;

export interface NotebookBook {
    asin: string;
    title: string;
    author: string;
    /** The day of the last change, in the language of the store. */
    annotatedDate: string;
}

interface LibraryPage {
    books: NotebookBook[];
    nextQuery: NotebookQuery | null;
}

interface AnnotationPage {
    highlights: Schemas['KindleSyncHighlight'][];
    /** Images, tables and highlights beyond the publisher's export limit. */
    incompleteCount: number;
    nextQuery: NotebookQuery | null;
}

export function parseLibraryPage(html: string): LibraryPage {
    const page = parseNotebookPage(html);
    const books = [...page.querySelectorAll('.kp-notebook-library-each-book')].map((book) => ({
        asin: book.id,
        title: getElementText(book, 'h2.kp-notebook-searchable'),
        author: getElementText(book, 'p.kp-notebook-searchable').replace(AUTHOR_LABEL, ''),
        annotatedDate: getInputValue(book, '[id^=kp-notebook-annotated-date]'),
    }));
    const token = getInputValue(page, '.kp-notebook-library-next-page-start');
    return { books, nextQuery: token ? { library: 'list', token } : null };
}

export function parseAnnotationPage(html: string): AnnotationPage {
    const page = parseNotebookPage(html);
    const rows = [...page.querySelectorAll('.a-row.a-spacing-base')];
    const token = getInputValue(page, '.kp-notebook-annotations-next-page-start');
    const contentLimitState = getInputValue(page, '.kp-notebook-content-limit-state');
    return {
        highlights: rows.map(parseRow).filter(({ text, note }) => text || note),
        incompleteCount: rows.filter((row) => row.querySelector(INCOMPLETE_SELECTOR)).length,
        nextQuery: token ? { token, contentLimitState } : null,
    };
}

/** Throws NotebookError if `html` is not a notebook page, instead of parsing it as empty. */
function parseNotebookPage(html: string): ParentNode {
    // Later pages are fragments with several root elements.
    const { document } = parseHTML(`<html><body>${html}</body></html>`);
    if (document.querySelector('[id^=kp-notebook], [class*=kp-notebook]')) {
        document.querySelectorAll('br').forEach((lineBreak) => lineBreak.replaceWith('\n'));
        return document;
    }
    const isSignInPage = document.querySelector('form[name=signIn], form[action*="/ap/"]');
    throw new NotebookError(
        isSignInPage ? 'signedOut' : 'notebookUnavailable',
        'html has no kp-notebook element',
    );
}

function parseRow(row: Element): Schemas['KindleSyncHighlight'] {
    const className = row.querySelector('.kp-notebook-highlight')?.className ?? '';
    return {
        text: getElementText(row, '#highlight'),
        note: getElementText(row, '#note'),
        color: COLOR_CLASS.exec(className)?.[1] ?? '',
        location: Number(getInputValue(row, '#kp-annotation-location')) || null,
        page: PAGE_LABEL.exec(getElementText(row, '#annotationHighlightHeader'))?.[1] ?? '',
    };
}

function getElementText(parent: ParentNode, selector: string): string {
    return parent.querySelector(selector)?.textContent.trim() ?? '';
}

function getInputValue(parent: ParentNode, selector: string): string {
    return parent.querySelector(selector)?.getAttribute('value') ?? '';
}
