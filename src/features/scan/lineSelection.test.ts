import { findLineIndex, toggleLineRange } from './lineSelection';

const lines = [0, 30].map((top) => ({ text: '', frame: { left: 0, top, width: 100, height: 20 } }));

it('finds the nearer line for a touch between two lines', () => {
    expect(findLineIndex(lines, { x: 50, y: 27 })).toBe(1);
});

it('finds no line for a touch far from the text', () => {
    expect(findLineIndex(lines, { x: 200, y: 10 })).toBeNull();
});

it('selects every line of an upward swipe', () => {
    expect(toggleLineRange(new Set([0]), 4, 2)).toEqual(new Set([0, 2, 3, 4]));
});

it('deselects when the swipe begins on a selected line', () => {
    expect(toggleLineRange(new Set([0, 1, 2]), 1, 3)).toEqual(new Set([0]));
});
