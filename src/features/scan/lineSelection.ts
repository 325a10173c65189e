import type { RecognizedLine } from '@/platform/textRecognizer';

export interface Point {
    x: number;
    y: number;
}

/** Returns the index of the line nearest to `point`, or null if none is within one line height. */
export function findLineIndex(lines: RecognizedLine[], { x, y }: Point): number | null {
    const distances = lines.map(({ frame }) => {
        const horizontalDistance = Math.max(frame.left - x, x - frame.left - frame.width, 0);
        const distance = Math.hypot(horizontalDistance, y - frame.top - frame.height / 2);
        return distance <= frame.height ? distance : Infinity;
    });
    const minDistance = Math.min(...distances);
    return minDistance === Infinity ? null : distances.indexOf(minDistance);
}

/** Selects the lines of a swipe or, if it began on a selected line, deselects them. */
export function toggleLineRange(
    selectedIndexes: ReadonlySet<number>,
    startIndex: number,
    endIndex: number,
): Set<number> {
    const result = new Set(selectedIndexes);
    for (
        let index = Math.min(startIndex, endIndex);
        index <= Math.max(startIndex, endIndex);
        index++
    ) {
        if (selectedIndexes.has(startIndex)) result.delete(index);
        else result.add(index);
    }
    return result;
}
