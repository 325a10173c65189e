const CONTEXT_LENGTH = 48;

/** A half-open range of UTF-16 offsets in the text of a section. */
export interface TextSpan {
    start: number;
    end: number;
}

/** Identifies a passage. `Highlight.anchor` stores it as JSON. */
export interface Anchor extends TextSpan {
    /** The text as selected. Editing `Highlight.text` does not change it. */
    quote: string;
    prefix: string;
    suffix: string;
    /** Whether `quote` occurred more than once, so that only its context identifies it. */
    isRepeated: boolean;
    /** The zero-based PDF page or ePub spine item. Other documents have only section 0. */
    sectionIndex?: number;
    /** The start time of the transcript paragraph. */
    seconds?: number;
}

/** The fields of a highlight that identify its passage. */
export interface Passage {
    anchor: string;
    text: string;
}

export function createAnchor(text: string, { start, end }: TextSpan): Anchor {
    const quote = text.slice(start, end);
    return {
        start,
        end,
        quote,
        prefix: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
        suffix: text.slice(end, end + CONTEXT_LENGTH),
        isRepeated: text.indexOf(quote) !== text.lastIndexOf(quote),
    };
}

/** Reads `passage.anchor`. An empty or foreign one gives an anchor that quotes `passage.text`. */
export function parseAnchor(passage: Passage): Anchor {
    const fields = parseJsonObject(passage.anchor);
    return {
        start: readNumber(fields.start) ?? 0,
        end: readNumber(fields.end) ?? 0,
        quote: readString(fields.quote) || passage.text,
        prefix: readString(fields.prefix).slice(-CONTEXT_LENGTH),
        suffix: readString(fields.suffix).slice(0, CONTEXT_LENGTH),
        isRepeated: fields.isRepeated === true,
        sectionIndex: readNumber(fields.sectionIndex),
        seconds: readNumber(fields.seconds),
    };
}

/** Returns `quote` as the text of a highlight: single spaces, and one newline between blocks. */
export function formatQuote(quote: string): string {
    return quote.trim().replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));
}

function parseJsonObject(json: string): Record<string, unknown> {
    try {
        return Object(JSON.parse(json));
    } catch {
        return {};
    }
}

function readString(value: unknown): string {
    return typeof value === 'string' ? value : '';
}

function readNumber(value: unknown): number | undefined {
    return typeof value === 'number' && Number.isInteger(value) && value >= 0 ? value : undefined;
}
