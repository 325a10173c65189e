import { joinPrintedLines } from './passages';

it.each([
    ['an inter-\nnational\naudience', 'an international audience'],
    ['a well-known\nfact', 'a well-known fact'],
])('joins the printed lines of %j', (text, expected) => {
    expect(joinPrintedLines(text)).toBe(expected);
});
