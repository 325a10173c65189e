import { z } from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { findValues } from '../services/findValues';

const trackSchema = z.object({
    baseUrl: z.string(),
    languageCode: z.string(),
    kind: z.optional(z.string()),
});
const audioTrackSchema = z.partial(
    z.object({ audioTrackId: z.string(), defaultCaptionTrackIndex: z.number() }),
);
const trackListSchema = z.object({
    captionTracks: z.array(trackSchema),
    audioTracks: z.optional(z.array(audioTrackSchema)),
    defaultAudioTrackIndex: z.optional(z.number()),
});

type CaptionTrack = z.infer<typeof trackSchema>;

/** Prefers the spoken language, and then captions that a person wrote. */
export function selectCaptionTrack(player: unknown): CaptionTrack | undefined {
    const trackList = trackListSchema.safeParse(
        findValues(player, 'playerCaptionsTracklistRenderer')[0],
    ).data;
    if (!trackList) return undefined;
    const { captionTracks } = trackList;
    const spokenLanguage = getPrimaryLanguage(findSpokenLanguage(trackList));
    const spokenTracks = captionTracks.filter(
        (track) => getPrimaryLanguage(track.languageCode) === spokenLanguage,
    );
    const candidates = spokenTracks.length > 0 ? spokenTracks : captionTracks;
    return candidates.find((track) => !isAutomatic(track)) ?? candidates[0];
}

/** Reads both caption formats: `<text start>` in seconds, and `<p t>` in milliseconds. */
export function parseCues(xml: string): Schemas['CapturedCue'][] {
    const parser = new DOMParser();
    const elements = parser.parseFromString(xml, 'text/xml').querySelectorAll('text[start], p[t]');
    const cues = [...elements].map((element) => ({
        start: Number(element.getAttribute('start') ?? Number(element.getAttribute('t')) / 1000),
        // The text of a cue is itself HTML.
        text: parser.parseFromString(element.textContent, 'text/html').body.textContent.trim(),
    }));
    return cues.filter(({ text }) => text !== '');
}

function findSpokenLanguage(trackList: z.infer<typeof trackListSchema>): string {
    const { captionTracks, audioTracks, defaultAudioTrackIndex = 0 } = trackList;
    const audioTrack = audioTracks?.[defaultAudioTrackIndex];
    const captionTrack =
        captionTracks.find(isAutomatic) ??
        captionTracks.find((_, index) => index === audioTrack?.defaultCaptionTrackIndex);
    return audioTrack?.audioTrackId ?? captionTrack?.languageCode ?? 'en';
}

function isAutomatic(track: CaptionTrack): boolean {
    return track.kind === 'asr';
}

/** Returns "en" for the language tag "en-US" and for the audio track id "en.4". */
function getPrimaryLanguage(tag: string): string {
    return tag.replace(/[-.].*/, '');
}
