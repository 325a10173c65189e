import { formatTimestamp } from './formatTimestamp';
import type { PlaybackState } from './playback';
import { createElement } from '../page/dom';
import { clampFraction } from '../page/geometry';

export interface Timeline {
    element: HTMLElement;
    renderState(state: PlaybackState): void;
}

/** The elapsed time, a seek bar with one segment for each chapter, and the duration. */
export function createTimeline(
    chapterStarts: number[],
    label: string,
    onSeek: (seconds: number) => void,
): Timeline {
    const starts = [0, ...chapterStarts.filter((start) => start > 0)];
    const segments = starts.map((start) => ({ start, element: createElement('span') }));
    const slider = createElement('input', { type: 'range', 'aria-label': label });
    const elapsedTime = createElement('time');
    const duration = createElement('time');
    const track = createElement('div', {}, ...segments.map(({ element }) => element), slider);
    slider.addEventListener('input', () => onSeek(slider.valueAsNumber));

    return {
        element: createElement('div', { class: 'reader-timeline' }, elapsedTime, track, duration),
        renderState({ seconds, durationSeconds }) {
            elapsedTime.textContent = formatTimestamp(seconds);
            duration.textContent = durationSeconds > 0 ? formatTimestamp(durationSeconds) : '';
            slider.max = String(durationSeconds);
            slider.valueAsNumber = seconds;
            slider.setAttribute('aria-valuetext', formatTimestamp(seconds));
            segments.forEach(({ start, element }, index) => {
                const length = Math.max(1, (starts[index + 1] ?? durationSeconds) - start);
                element.style.flexGrow = String(length);
                element.style.backgroundSize = `${clampFraction((seconds - start) / length) * 100}%`;
            });
        },
    };
}
