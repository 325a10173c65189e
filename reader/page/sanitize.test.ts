/** @jest-environment jsdom */
import { createProseElement } from './sanitize';

it.each([
    ['a script', '<b>Text</b><script>run()</script>', '<b>Text</b>'],
    ['an event handler', '<b onclick="run()">Text</b>', '<b>Text</b>'],
    ['a javascript: link', '<a href="java\nscript:run()">Text</a>', '<a>Text</a>'],
    ['styles', '<b style="position:fixed">Text</b><style>b{}</style>', '<b>Text</b>'],
    ['a form', '<form action="/">Text<input></form>', 'Text'],
    ['an imitation of a highlight', '<mark data-highlight-id="1">Text</mark>', 'Text'],
])('removes %s', (_, html, expected) => {
    expect(createProseElement(html).innerHTML).toBe(expected);
});

it('prefixes an id, so that it cannot shadow a global', () => {
    const prose = createProseElement('<b id="ReactNativeWebView"></b>');
    expect(prose.firstElementChild?.id).toBe('user-content-ReactNativeWebView');
});
