/** Returns what the user typed as a tag name: without a leading # or repeated whitespace. */
export function normalizeTagName(text: string): string {
    return text
        .replace(/^[\s#]+/, '')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Returns the `tags` whose name contains `text`, ignoring case. */
export function filterTags<Tag extends { name: string }>(tags: Tag[], text: string): Tag[] {
    const searchText = normalizeTagName(text).toLowerCase();
    return tags.filter((tag) => tag.name.toLowerCase().includes(searchText));
}
