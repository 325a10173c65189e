import { z } from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { findValues } from '../services/findValues';

const trackSchema = z.object({
    baseUrl: z.string(),
    languageCode: z.string(),
    kind: z.optional(z.string()),
});
const trackListSchema = z.object({
    captionTracks: z.array(trackSchema),
    audioTracks: z.optional(z.array(z.object({ audioTrackId: z.optional(z.string()) }))),
    defaultAudioTrackIndex: z.optional(z.number()),
});
const detailsSchema = z.partial(
    z.object({
        title: z.string(),
        author: z.string(),
        shortDescription: z.string(),
        lengthSeconds: z.string(),
    }),
);
const labelSchema = z.object({ simpleText: z.string() });
const chapterSchema = z.object({ title: labelSchema, timeRangeStartMillis: z.number() });
const markerSchema = z.object({ title: labelSchema, timeDescription: labelSchema });

export type CaptionTrack = z.infer<typeof trackSchema>;

/** Returns the JSON object that a script in `html` assigns to the variable `name`, or null. */
export function parsePageVariable(html: string, name: string): unknown {
    const assignment = new RegExp(`\\b${name}\\s*=\\s*(\\{.*?\\});\\s*(?:var |</script>)`, 's');
    try {
        return JSON.parse(assignment.exec(html)?.[1] ?? 'null');
    } catch {
        return null;
    }
}

export function parseVideoDetails(player: unknown): Partial<Schemas['CaptureRequest']> {
    const details = detailsSchema.safeParse(findValues(player, 'videoDetails')[0]).data;
    return {
        title: details?.title,
        author: details?.author,
        description: details?.shortDescription,
        durationSeconds: Number(details?.lengthSeconds) || null,
    };
}

/** Prefers the spoken language, and then captions that a person wrote. */
export function selectCaptionTrack(player: unknown): CaptionTrack | undefined {
    const trackList = trackListSchema.safeParse(
        findValues(player, 'playerCaptionsTracklistRenderer')[0],
    ).data;
    if (!trackList) return undefined;
    const { captionTracks, audioTracks, defaultAudioTrackIndex = 0 } = trackList;
    const spokenLanguage = getPrimaryLanguage(
        audioTracks?.[defaultAudioTrackIndex]?.audioTrackId ??
            captionTracks.find(isAutomatic)?.languageCode ??
            'en',
    );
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

export function parseChapters(initialData: unknown): Schemas['CapturedChapter'][] {
    const chapters = findValues(initialData, 'chapterRenderer')
        .flatMap((value) => chapterSchema.safeParse(value).data ?? [])
        .map(
            ({ title, timeRangeStartMillis }) =>
                [timeRangeStartMillis / 1000, title.simpleText] as const,
        );
    const markers = findValues(initialData, 'macroMarkersListItemRenderer')
        .flatMap((value) => markerSchema.safeParse(value).data ?? [])
        .map(
            ({ title, timeDescription }) =>
                [parseTimestamp(timeDescription.simpleText), title.simpleText] as const,
        );
    return [...new Map(chapters.length > 0 ? chapters : markers)]
        .map(([start, title]) => ({ start, title }))
        .filter(({ start }) => Number.isFinite(start))
        .sort((left, right) => left.start - right.start);
}

function parseTimestamp(timestamp: string): number {
    return timestamp.split(/[:.]/).reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function isAutomatic(track: CaptionTrack): boolean {
    return track.kind === 'asr';
}

/** Returns "en" for the language tag "en-US" and for the audio track id "en.4". */
function getPrimaryLanguage(tag: string): string {
    return tag.replace(/[-.].*/, '');
}
