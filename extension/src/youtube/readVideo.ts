import { parseCues, selectCaptionTrack } from './captions';
import { parseChapters } from './chapters';
import { parsePageVariable, parseVideoDetails } from './watchPage';
import type { Capture } from '../queue/changes';

// The web client's caption URLs often need a token that only YouTube's own player can compute.
const PLAYER_CLIENT = { clientName: 'ANDROID', clientVersion: '20.10.38' };
const REQUEST_TIMEOUT_MS = 8000;

/** Reads a video from within a YouTube tab. If no transcript is readable, the server tries too. */
export async function readVideo(videoId: string): Promise<Partial<Capture>> {
    // YouTube navigates without reloading, so the open document may describe an earlier video.
    const [html, apiPlayer] = await Promise.all([
        fetchText(`/watch?${new URLSearchParams({ v: videoId })}`),
        fetchPlayer(videoId),
    ]);
    const players = [apiPlayer, parsePageVariable(html, 'ytInitialPlayerResponse')];
    const video = {
        ...parseVideoDetails(players),
        chapters: parseChapters(parsePageVariable(html, 'ytInitialData')),
    };
    for (const track of players.flatMap((player) => selectCaptionTrack(player) ?? [])) {
        const transcript = parseCues(await fetchText(track.baseUrl));
        if (transcript.length > 0) return { ...video, transcript, language: track.languageCode };
    }
    return video;
}

function fetchPlayer(videoId: string): Promise<unknown> {
    const body = JSON.stringify({ videoId, context: { client: PLAYER_CLIENT } });
    const headers = { 'Content-Type': 'application/json' };
    return fetchText('/youtubei/v1/player', { method: 'POST', headers, body })
        .then(JSON.parse)
        .catch(() => null);
}

/** Returns "" if the request fails, since the watch page is the player API's fallback. */
async function fetchText(path: string, options?: RequestInit): Promise<string> {
    try {
        const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
        const response = await fetch(new URL(path, location.origin), { ...options, signal });
        return response.ok ? await response.text() : '';
    } catch {
        return '';
    }
}
