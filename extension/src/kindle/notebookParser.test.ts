import { parseAnnotationPage, parseLibraryPage } from './notebookParser';
import { buildBooks, renderBooks, renderRows, SIGN_IN_PAGE } from '../../testing/notebookPages';

const book = buildBooks()[0]!;

describe('parseLibraryPage', () => {
    it('reads the fields of a book', () => {
        expect(parseLibraryPage(renderBooks([book])).books).toEqual([
            {
                asin: 'B01',
                title: 'Walden',
                author: 'Henry David Thoreau',
                annotatedDate: 'Monday August 3, 2020',
            },
        ]);
    });

    it.each(['Von: Ada', 'Par\u00a0: Ada', '著者： Ada', 'Ada'])(
        'removes the label from %s',
        (author) => {
            expect(parseLibraryPage(renderBooks([{ ...book, author }])).books[0]?.author).toBe(
                'Ada',
            );
        },
    );

    it('returns the query of the next page', () => {
        expect(parseLibraryPage(renderBooks([], 'abc')).nextQuery).toEqual({
            library: 'list',
            token: 'abc',
        });
    });

    it('accepts an empty library', () => {
        expect(parseLibraryPage(renderBooks([]))).toEqual({ books: [], nextQuery: null });
    });

    it.each([
        ['signedOut', SIGN_IN_PAGE],
        ['notebookUnavailable', '<h1>Enter the characters you see below</h1>'],
    ])('throws %s instead of returning no books', (failure, html) => {
        expect(() => parseLibraryPage(html)).toThrow(expect.objectContaining({ failure }));
    });
});

describe('parseAnnotationPage', () => {
    it('reads the fields of a highlight', () => {
        const row = {
            text: 'Salt &amp; light',
            note: 'One<br>Two',
            color: 'orange',
            header: 'Orange highlight | Page:&nbsp;7',
        };
        expect(parseAnnotationPage(renderRows([row])).highlights).toEqual([
            { text: 'Salt & light', note: 'One\nTwo', color: 'orange', location: 1693, page: '7' },
        ]);
    });

    it('keeps a note that has no highlight', () => {
        expect(parseAnnotationPage(renderRows([{ note: 'Alone' }])).highlights).toMatchObject([
            { text: '', note: 'Alone' },
        ]);
    });

    it('counts a highlight that Amazon does not display', () => {
        expect(parseAnnotationPage(renderRows([{ isUndisplayable: true }]))).toMatchObject({
            highlights: [],
            incompleteCount: 1,
        });
    });

    it('returns the query of the next page', () => {
        expect(parseAnnotationPage(renderRows([], 'abc')).nextQuery).toEqual({
            token: 'abc',
            contentLimitState: 'limit-state',
        });
    });

    it('returns no query when the token input has no value', () => {
        expect(parseAnnotationPage(renderRows([])).nextQuery).toBeNull();
    });
});
