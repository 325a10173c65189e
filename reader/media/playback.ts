export interface PlaybackState {
    seconds: number;
    durationSeconds: number;
    isPlaying: boolean;
    hasFailed: boolean;
}

/** Plays one video or audio file. It loads nothing before the first call of `playFrom`. */
export interface Playback {
    playFrom(seconds: number): void;
    pausePlayback(): void;
}

export type PlaybackFactory = (
    url: string,
    container: HTMLElement,
    onChange: (state: Partial<PlaybackState>) => void,
) => Playback;
