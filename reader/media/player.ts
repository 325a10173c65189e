import { createAudioPlayback } from './audioPlayback';
import { loadImage } from './images';
import type { Playback, PlaybackState } from './playback';
import { createTimeline } from './timeline';
import { createVideoPlayback } from './videoPlayback';
import { sendMessage } from '../page/bridge';
import { createButton, createElement } from '../page/dom';
import type { ArticleSource, MediaSource } from '../protocol/hostMessages';

const SKIP_SECONDS = 15;
const PLAYBACK_FACTORIES = { audio: createAudioPlayback, video: createVideoPlayback };

export interface Player extends Playback {
    element: HTMLElement;
    /** Moves to `seconds` without starting a paused player. */
    seekTo(seconds: number): void;
}

/** A player that stays at the top of the viewport. */
export function createPlayer(
    media: MediaSource,
    { chapters, labels }: Pick<ArticleSource, 'chapters' | 'labels'>,
    onTimeChange?: (seconds: number) => void,
): Player {
    const { durationSeconds } = media;
    let state: PlaybackState = { seconds: 0, durationSeconds, isPlaying: false, hasFailed: false };

    const surface = createSurface(media);
    const playButton = createButton({ class: 'reader-play' }, togglePlayback);
    const status = createElement('p', { class: 'reader-player-status', role: 'status' });
    const timeline = createTimeline(
        chapters.map(({ start }) => start),
        labels.seek,
        seekTo,
    );
    const controls = createElement('div', { class: 'reader-player-controls' }, playButton);
    if (media.kind === 'audio') {
        controls.prepend(createSkipButton(labels.skipBack, -SKIP_SECONDS));
        controls.append(createSkipButton(labels.skipForward, SKIP_SECONDS));
    }
    surface.append(controls, timeline.element, status);
    const playback = PLAYBACK_FACTORIES[media.kind](media.url, surface, updateState);

    function createSkipButton(label: string, offsetSeconds: number): HTMLElement {
        const handleClick = (): void => seekTo(Math.max(0, state.seconds + offsetSeconds));
        const attributes = { class: 'reader-skip', 'aria-label': label };
        return createButton(attributes, handleClick, String(SKIP_SECONDS));
    }

    function updateState(changes: Partial<PlaybackState>): void {
        const hasJustStarted = !state.isPlaying;
        state = { ...state, ...changes };
        surface.toggleAttribute('data-playing', state.isPlaying);
        playButton.setAttribute('aria-label', state.isPlaying ? labels.pause : labels.play);
        status.textContent = state.hasFailed ? labels.unavailable : '';
        timeline.renderState(state);
        if (changes.seconds !== undefined) onTimeChange?.(changes.seconds);
        if (state.isPlaying) sendMessage({ type: 'playback', hasJustStarted });
    }

    function playFrom(seconds: number): void {
        updateState({ seconds, hasFailed: false });
        playback.playFrom(seconds);
    }

    function seekTo(seconds: number): void {
        if (state.isPlaying) playFrom(seconds);
        else updateState({ seconds });
    }

    function togglePlayback(): void {
        if (state.isPlaying) playback.pausePlayback();
        else playFrom(state.seconds);
    }

    updateState({});
    const element = createElement('div', { class: 'reader-player-dock' }, surface);
    return { element, playFrom, seekTo, pausePlayback: playback.pausePlayback };
}

function createSurface({ kind, fillColor, coverUrl }: MediaSource): HTMLElement {
    const surface = createElement('div', { class: 'reader-player', 'data-kind': kind });
    surface.style.backgroundColor = fillColor;
    if (coverUrl) {
        const cover = createElement('img', { alt: '' });
        surface.append(cover);
        void loadImage(cover, coverUrl);
    }
    return surface;
}
