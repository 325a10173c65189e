import { createEmbedFrame } from './embeds';
import type { PlaybackFactory } from './playback';

const PLAYING_STATE = 1;

interface PlayerEvent {
    info?: { currentTime?: number; playerState?: number } | null;
}

/**
 * Controls a YouTube frame with the messages of its IFrame API. The API's own script cannot be
 * used, because the page's content security policy admits no other script.
 */
export const createVideoPlayback: PlaybackFactory = (url, container, onChange) => {
    let frame: HTMLIFrameElement | undefined;
    let hasResponded = false;

    function postToFrame(message: object): void {
        const json = JSON.stringify({ ...message, id: 1, channel: 'widget' });
        frame?.contentWindow?.postMessage(json, new URL(url).origin);
    }

    function sendCommand(func: string, ...args: unknown[]): void {
        postToFrame({ event: 'command', func, args });
    }

    function loadFrame(seconds: number): void {
        frame?.remove();
        frame = createEmbedFrame(url, { enablejsapi: '1', start: String(Math.floor(seconds)) });
        frame.addEventListener('load', () => postToFrame({ event: 'listening' }));
        container.append(frame);
    }

    window.addEventListener('message', (event: MessageEvent<string>) => {
        if (!frame || event.source !== frame.contentWindow) return;
        hasResponded = true;
        const { currentTime, playerState } = (JSON.parse(event.data) as PlayerEvent).info ?? {};
        if (playerState !== undefined) onChange({ isPlaying: playerState === PLAYING_STATE });
        if (currentTime !== undefined) onChange({ seconds: currentTime });
    });

    return {
        playFrom(seconds) {
            if (hasResponded) {
                sendCommand('seekTo', seconds, true);
                sendCommand('playVideo');
            } else if (navigator.onLine) {
                loadFrame(seconds);
            } else {
                onChange({ hasFailed: true });
            }
        },
        pausePlayback: () => sendCommand('pauseVideo'),
    };
};
