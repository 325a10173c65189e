/** Returns what the user typed as a tag name: without a leading # or repeated whitespace. */
export function normalizeTagName(text: string): string {
    return text
        .replace(/^[\s#]+/, '')
        .replace(/\s+/g, ' ')
        .trim();
}
