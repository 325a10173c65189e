import type { PlaybackFactory } from './playback';
import { createElement } from '../page/dom';

export const createAudioPlayback: PlaybackFactory = (url, container, onChange) => {
    const audio = createElement('audio', { src: url, preload: 'none' });
    container.append(audio);
    audio.addEventListener('play', () => onChange({ isPlaying: true }));
    audio.addEventListener('pause', () => onChange({ isPlaying: false }));
    audio.addEventListener('timeupdate', () => onChange({ seconds: audio.currentTime }));
    audio.addEventListener('error', () => onChange({ isPlaying: false, hasFailed: true }));
    audio.addEventListener('durationchange', () => {
        if (Number.isFinite(audio.duration)) onChange({ durationSeconds: audio.duration });
    });

    return {
        playFrom(seconds) {
            if (audio.error) audio.load();
            audio.currentTime = seconds;
            audio.play().catch(() => onChange({ isPlaying: false }));
        },
        pausePlayback: () => audio.pause(),
    };
};
