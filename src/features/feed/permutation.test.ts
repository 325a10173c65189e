import fc from 'fast-check';

import { createPermutation } from './permutation';

it('maps the integers below 2 ** bitCount onto themselves', () => {
    fc.assert(
        fc.property(fc.string(), fc.integer({ min: 1, max: 11 }), (seed, bitCount) => {
            const positions = Array.from({ length: 2 ** bitCount }, (_, index) => index);

            const values = positions.map(createPermutation(seed, bitCount));

            expect(values.sort((first, second) => first - second)).toEqual(positions);
        }),
    );
});

it('starts with each value about equally often', () => {
    const counts = Array<number>(16).fill(0);

    for (let seed = 0; seed < 3200; seed++) counts[createPermutation(String(seed), 4)(0)]!++;

    expect(Math.min(...counts)).toBeGreaterThan(140);
    expect(Math.max(...counts)).toBeLessThan(260);
});
