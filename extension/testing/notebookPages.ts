/** Builds pages with the structure of Amazon's Kindle notebook. */

interface NotebookRow {
    text?: string;
    note?: string;
    color?: string;
    header?: string;
    isUndisplayable?: boolean;
}

export interface TestBook {
    asin: string;
    title: string;
    author: string;
    annotatedDate: string;
    rows: NotebookRow[];
}

const PAGE_SIZE = 2;

export const SIGN_IN_PAGE =
    '<html><body><form name="signIn" action="/ap/signin"></form></body></html>';

/** Six highlights. The book list and the first book each take two pages. */
export function buildBooks(): TestBook[] {
    const annotatedDate = 'Monday August 3, 2020';
    return [
        {
            asin: 'B01',
            title: 'Walden',
            author: 'By: Henry David Thoreau',
            annotatedDate,
            rows: [
                { text: 'Simplify, simplify.', note: 'Start here' },
                { text: 'The sun is but a morning star.', color: 'blue' },
                { text: 'Things do not change; we change.' },
            ],
        },
        {
            asin: 'B02',
            title: 'Meditations',
            author: 'By: Marcus Aurelius',
            annotatedDate,
            rows: [{ text: 'Confine thyself to the present.' }, { text: 'Look within.' }],
        },
        {
            asin: 'B03',
            title: 'Essays',
            author: 'By: Francis Bacon',
            annotatedDate,
            rows: [{ text: 'Reading maketh a full man.' }],
        },
    ];
}

/** Returns the page of `books` that `/notebook` serves for `query`. */
export function renderNotebookPage(books: TestBook[], query: Record<string, string>) {
    const startIndex = Number(query.token ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const book = books.find(({ asin }) => asin === query.asin);
    const nextToken = endIndex < (book?.rows ?? books).length ? String(endIndex) : '';
    const fragment = book
        ? renderRows(book.rows.slice(startIndex, endIndex), nextToken)
        : renderBooks(books.slice(startIndex, endIndex), nextToken);
    return query.token
        ? fragment
        : `<!doctype html><html><body><div>${fragment}</div></body></html>`;
}

export function renderBooks(books: TestBook[], nextToken = '') {
    const elements = books.map(
        (book) => `<div id="${book.asin}" class="a-row kp-notebook-library-each-book">
            <h2 class="kp-notebook-searchable">${book.title}</h2>
            <p class="kp-notebook-searchable">${book.author}</p>
            <input id="kp-notebook-annotated-date-${book.asin}" value="${book.annotatedDate}"></div>`,
    );
    return `${elements.join('')}<input class="kp-notebook-library-next-page-start" value="${nextToken}">`;
}

export function renderRows(rows: NotebookRow[], nextToken = '') {
    return `<input class="kp-notebook-content-limit-state" value="limit-state">
        <input class="kp-notebook-annotations-next-page-start" ${nextToken && `value="${nextToken}"`}>
        ${rows.map(renderRow).join('')}`;
}

function renderRow({
    text,
    note = '',
    color = 'yellow',
    header = '',
    isUndisplayable,
}: NotebookRow) {
    return `<div class="a-row a-spacing-base"><input id="kp-annotation-location" value="1693">
        <span id="annotationHighlightHeader">${header}</span>
        <div class="kp-notebook-highlight kp-notebook-highlight-${color}">
            ${text ? `<span id="highlight">${text}</span>` : ''}
            ${isUndisplayable ? '<div class="kp-notebook-highlight-empty-text">Unavailable</div>' : ''}
        </div><span id="note">${note}</span></div>`;
}
