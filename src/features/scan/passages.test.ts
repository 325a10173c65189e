import fc from 'fast-check';

import { buildPassages } from './passages';

const buildLines = (texts: string[]) => texts.map((text) => ({ text }));

it('makes one passage for each run of selected lines', () => {
    expect(buildPassages(buildLines(['a', 'b', 'c', 'd']), new Set([3, 0, 1]))).toEqual([
        'a b',
        'd',
    ]);
});

it.each([
    ['dis-', 'cover', 'discover'],
    ['Anglo-', 'Saxon', 'Anglo-Saxon'],
    ['a pause -', 'then more', 'a pause - then more'],
    ['purpose—', 'a point', 'purpose—a point'],
    ['吾輩は猫で', 'ある。', '吾輩は猫である。'],
])('joins "%s" and "%s"', (firstLine, secondLine, expected) => {
    expect(buildPassages(buildLines([firstLine, secondLine]), new Set([0, 1]))).toEqual([expected]);
});

it('keeps exactly the selected lines, in page order', () => {
    const lines = buildLines(Array.from({ length: 20 }, (_, index) => String(index)));
    fc.assert(
        fc.property(fc.uniqueArray(fc.nat(19), { minLength: 1 }), (indexes) => {
            const expected = [...indexes].sort((first, second) => first - second).join(' ');
            expect(buildPassages(lines, new Set(indexes)).join(' ')).toBe(expected);
        }),
    );
});
