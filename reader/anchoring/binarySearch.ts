/**
 * Returns the lowest index below `count` that satisfies `isMatch`, or `count` if none does.
 * `isMatch` must be false up to some index and true from there on.
 */
export function findFirstIndex(count: number, isMatch: (index: number) => boolean): number {
    let low = 0;
    let high = count;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (isMatch(middle)) high = middle;
        else low = middle + 1;
    }
    return low;
}

/** Returns the index of the last of the leading `values` that satisfy `isMatch`, or -1. */
export function findLastLeadingIndex<Value>(
    values: readonly Value[],
    isMatch: (value: Value) => boolean,
): number {
    return findFirstIndex(values.length, (index) => !isMatch(values[index] as Value)) - 1;
}
