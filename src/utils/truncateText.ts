/** Returns `text`, or its first `maxLength` code points and an ellipsis if it is longer. */
export function truncateText(text: string, maxLength: number): string {
    const codePoints = Array.from(text);
    if (codePoints.length <= maxLength) return text;
    return `${codePoints.slice(0, maxLength).join('').trimEnd()}…`;
}
