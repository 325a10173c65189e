const MAX_SUGGESTION_COUNT = 6;

export function parseTagNames(text: string): string[] {
    return [...new Set(text.split(',').map((name) => name.trim()))].filter(Boolean);
}

/** Returns the `tagNames` that complete the text after the last comma and are not yet in `text`. */
export function suggestTagNames(text: string, tagNames: string[]): string[] {
    const enteredNames = text
        .toLowerCase()
        .split(',')
        .map((name) => name.trim());
    const prefix = enteredNames.at(-1) ?? '';
    return tagNames
        .filter(
            (name) =>
                name.toLowerCase().startsWith(prefix) && !enteredNames.includes(name.toLowerCase()),
        )
        .slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the text after the last comma with `name`. */
export function completeTagName(text: string, name: string): string {
    const completeText = text.slice(0, text.lastIndexOf(',') + 1);
    return [...parseTagNames(completeText), name, ''].join(', ');
}
