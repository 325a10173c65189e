import { z } from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { findValues } from '../services/findValues';

const detailsSchema = z.partial(
    z.object({
        title: z.string(),
        author: z.string(),
        shortDescription: z.string(),
        lengthSeconds: z.string(),
    }),
);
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
