import { hashText } from '@/utils/hashText';

const ROUND_COUNT = 4;
const ODD_MULTIPLIER = 0x9e3779b1;

/**
 * Returns a pseudorandom bijection, selected by `seed`, on the integers below 2 ** `bitCount`.
 * It gives any position of a shuffle in constant time and memory.
 */
export function createPermutation(seed: string, bitCount: number): (position: number) => number {
    const mask = 2 ** bitCount - 1;
    const shift = Math.ceil(bitCount / 2);
    const keys = Array.from({ length: ROUND_COUNT }, (_, index) => hashText(`${index}:${seed}`));
    // Addition, multiplication by an odd number and xorshift are each invertible under `mask`.
    return (position) =>
        keys.reduce((value, key) => {
            const product = Math.imul(value + key, ODD_MULTIPLIER) & mask;
            return product ^ (product >>> shift);
        }, position);
}
