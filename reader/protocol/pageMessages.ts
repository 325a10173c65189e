/** What the reader page sends to the app. The page imports only the types. */
import { z } from 'zod/mini';

const contentsEntrySchema = z.object({
    title: z.string(),
    depth: z.number(),
    /** A timestamp or page number. */
    detail: z.optional(z.string()),
});

const locationSchema = z.object({
    position: z.string(),
    progress: z.number().check(z.gte(0), z.lte(1)),
    sectionIndex: z.number(),
    /** The current entry of the table of contents, or -1 before the first. */
    entryIndex: z.number(),
});

const selectedPassageSchema = z.object({
    text: z.string(),
    anchor: z.string(),
    locationLabel: z.string(),
    sortOrder: z.number(),
});

const menuTargetSchema = z.object({
    /** In the coordinates of the viewport. */
    bounds: z.object({ top: z.number(), bottom: z.number(), centerX: z.number() }),
    /** The tapped highlight, or null for a selection. */
    highlightId: z.nullable(z.string()),
    /** The selection, with one passage for each section that it covers. */
    passages: z.array(selectedPassageSchema),
});

const resourceSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('fileRange'), offset: z.number(), length: z.number() }),
    z.object({ kind: z.literal('image'), url: z.string() }),
    z.object({ kind: z.literal('pdfAsset'), fileName: z.string() }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({
        type: z.literal('opened'),
        contents: z.array(contentsEntrySchema),
        sectionCount: z.number(),
    }),
    z.object({ type: z.literal('failed') }),
    z.object({ type: z.literal('textMissing') }),
    z.object({
        type: z.literal('location'),
        location: locationSchema,
        /** False until the user scrolls or navigates. */
        hasMoved: z.boolean(),
        isAtEnd: z.boolean(),
        scrollDirection: z.nullable(z.enum(['up', 'down'])),
    }),
    z.object({ type: z.literal('menu'), target: z.nullable(menuTargetSchema) }),
    z.object({ type: z.literal('tap') }),
    z.object({ type: z.literal('link'), url: z.string().check(z.regex(/^(https?|mailto):/i)) }),
    z.object({ type: z.literal('footnote'), text: z.string() }),
    z.object({ type: z.literal('passageMissing') }),
    z.object({ type: z.literal('contentsRequest') }),
    z.object({ type: z.literal('sentence'), text: z.nullable(z.string()) }),
    z.object({ type: z.literal('playback'), hasJustStarted: z.boolean() }),
    z.object({ type: z.literal('zoom'), zoom: z.number() }),
    z.object({
        type: z.literal('resourceRequest'),
        requestId: z.number(),
        resource: resourceSchema,
    }),
]);

export type ContentsEntry = z.infer<typeof contentsEntrySchema>;
export type ReadingLocation = z.infer<typeof locationSchema>;
export type SelectedPassage = z.infer<typeof selectedPassageSchema>;
export type MenuTarget = z.infer<typeof menuTargetSchema>;
export type Resource = z.infer<typeof resourceSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;

/** Returns null unless `json` is a valid PageMessage. */
export function parsePageMessage(json: string): PageMessage | null {
    try {
        return pageMessageSchema.parse(JSON.parse(json));
    } catch {
        return null;
    }
}
