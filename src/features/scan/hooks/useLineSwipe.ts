import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

import type { RecognizedLine } from '@/platform/textRecognizer';
import { playHaptic } from '@/services/haptics';

import { findLineIndex, type Point, toggleLineRange } from '../lineSelection';

interface Swipe {
    startIndex: number;
    endIndex: number;
    /** The selection before the swipe began. */
    initialIndexes: ReadonlySet<number>;
}

interface LineSwipeOptions {
    lines: RecognizedLine[];
    /** Screen points per image pixel. */
    scale: number;
    selectedIndexes: ReadonlySet<number>;
    onChange: (selectedIndexes: Set<number>) => void;
}

/** Returns a gesture that toggles the lines from the first one touched to the one under the finger. */
export function useLineSwipe({
    lines,
    scale,
    selectedIndexes,
    onChange,
}: LineSwipeOptions): PanGesture {
    // A store, unlike state, is current in a touch event that precedes the next render.
    const [swipeStore] = useState(() => createStore<Swipe | null>(() => null));

    const handleTouch = ({ x, y }: Point): void => {
        const index = findLineIndex(lines, { x: x / scale, y: y / scale });
        const swipe = swipeStore.getState();
        if (index === null || index === swipe?.endIndex) return;
        const { startIndex = index, initialIndexes = selectedIndexes } = swipe ?? {};
        swipeStore.setState({ startIndex, endIndex: index, initialIndexes });
        playHaptic('impact');
        onChange(toggleLineRange(initialIndexes, startIndex, index));
    };

    return Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(handleTouch)
        .onUpdate(handleTouch)
        .onFinalize(() => swipeStore.setState(null));
}
