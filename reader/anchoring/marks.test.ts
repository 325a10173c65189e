/** @jest-environment jsdom */
import fc from 'fast-check';

import { createAnchor, parseAnchor } from './anchor';
import { createAnchorLocator } from './anchorLocator';
import { paintMarks, removeMarks } from './marks';
import { convertRangeToSpan, convertSpanToRange, createTextIndex } from './textIndex';

const MIXED_HTML = `<h2> A title</h2>
    <p>  One <em>two <b>three</b></em> <i>four</i><br> five</p>
    <table> <tbody> <tr> <td>six</td> <td> seven </td> </tr> </tbody> </table>
    <pre>eight\n  nine</pre>`;

function renderHtml(html: string) {
    document.body.innerHTML = html;
    return createTextIndex(document.body);
}

function getMarkedText(id: string) {
    const marks = document.querySelectorAll(`mark[data-highlight-id="${id}"]`);
    return Array.from(marks, (mark) => mark.textContent).join('');
}

it.each([
    ['inline markup', '<p>Read <em>very <b>slowly</b></em>, twice.</p>', 'ad very slo'],
    ['two paragraphs', '<p>First one.</p>\n<p>Second one.</p>', 'one.\nSecond'],
    ['emoji', '<p>A 👩‍👩‍👧 family 🎉 party</p>', '👩‍👩‍👧 family 🎉'],
    ['CJK', '<p>学而时习之，<b>不亦说乎</b>？有朋自远方来</p>', '习之，不亦说乎？'],
    ['ruby annotations', '<p><ruby>漢<rt>かん</rt>字<rt>じ</rt></ruby>を読む</p>', '漢字を'],
    ['right-to-left text', '<p dir="rtl">العلم <i>نور</i> والجهل ظلام</p>', 'نور والجهل'],
])('restores a selection across %s after the content moves', (_, html, quote) => {
    const index = renderHtml(html);
    const start = index.text.indexOf(quote);
    const range = convertSpanToRange(index, { start, end: start + quote.length })!;
    const anchor = JSON.stringify(createAnchor(index.text, convertRangeToSpan(index, range)!));

    const changedIndex = renderHtml(`<p>A new introduction.</p>${html}`);
    const span = createAnchorLocator(changedIndex.text)(parseAnchor({ anchor, text: '' }))!;
    paintMarks(changedIndex, [{ ...span, id: 'restored', color: 'yellow' }]);

    expect(getMarkedText('restored')).toBe(quote.replace('\n', ''));
});

it('converts a range whose boundaries are elements', () => {
    const index = renderHtml('<p>One</p><p> Two <b>words</b> </p><p>Three</p>');
    const range = new Range();
    range.selectNode(document.body.children[1]!);

    const { start, end } = convertRangeToSpan(index, range)!;

    expect(index.text.slice(start, end)).toBe('Two words');
});

it('gives no span for a range without text', () => {
    const index = renderHtml('<p>One</p><img><p>Two</p>');
    const range = new Range();
    range.selectNode(document.querySelector('img')!);

    expect(convertRangeToSpan(index, range)).toBeNull();
});

it('nests the shorter of two overlapping highlights inside the longer', () => {
    paintMarks(renderHtml('<p>abcdefgh</p>'), [
        { id: 'short', color: 'blue', start: 4, end: 7 },
        { id: 'long', color: 'pink', start: 0, end: 6 },
    ]);

    const innerMark = document.querySelector(
        '[data-highlight-id=long] > [data-highlight-id=short]',
    );
    expect(innerMark?.textContent).toBe('ef');
});

describe('any set of highlights', () => {
    const anySpans = fc.array(fc.tuple(fc.nat(55), fc.integer({ min: 1, max: 30 }))).map((pairs) =>
        pairs.map(([start, length], index) => ({
            id: String(index),
            color: 'yellow',
            start,
            end: start + length,
        })),
    );

    it('leaves the indexed text unchanged', () => {
        fc.assert(
            fc.property(anySpans, (spans) => {
                const index = renderHtml(MIXED_HTML);
                paintMarks(index, spans);
                expect(createTextIndex(document.body).text).toBe(index.text);
            }),
        );
    });

    it('is removed without a trace', () => {
        fc.assert(
            fc.property(anySpans, (spans) => {
                paintMarks(renderHtml(MIXED_HTML), spans);
                removeMarks(document.body);
                expect(document.body.innerHTML).toBe(MIXED_HTML);
            }),
        );
    });
});
