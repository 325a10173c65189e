import { z } from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { findValues } from '../services/findValues';

const labelSchema = z.partial(
    z.object({ simpleText: z.string(), runs: z.array(z.object({ text: z.string() })) }),
);
const chapterSchema = z.object({ title: labelSchema, timeRangeStartMillis: z.number() });
const markerSchema = z.object({ title: labelSchema, timeDescription: labelSchema });

export function parseChapters(initialData: unknown): Schemas['CapturedChapter'][] {
    const chapters = findValues(initialData, 'chapterRenderer')
        .flatMap((value) => chapterSchema.safeParse(value).data ?? [])
        .map(
            ({ title, timeRangeStartMillis }) =>
                [timeRangeStartMillis / 1000, getLabelText(title)] as const,
        );
    const markers = findValues(initialData, 'macroMarkersListItemRenderer')
        .flatMap((value) => markerSchema.safeParse(value).data ?? [])
        .map(
            ({ title, timeDescription }) =>
                [parseTimestamp(getLabelText(timeDescription)), getLabelText(title)] as const,
        );
    return [...new Map(chapters.length > 0 ? chapters : markers)]
        .map(([start, title]) => ({ start, title }))
        .filter(({ start, title }) => Number.isFinite(start) && title !== '')
        .sort((left, right) => left.start - right.start);
}

function parseTimestamp(timestamp: string): number {
    return timestamp.split(/[:.]/).reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function getLabelText({ simpleText, runs = [] }: z.infer<typeof labelSchema>): string {
    return simpleText ?? runs.map(({ text }) => text).join('');
}
