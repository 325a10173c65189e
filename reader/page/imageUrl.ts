/** Returns a URL that shows `content`, the image file at `path`. */
export async function createImageUrl(content: Blob, path: string): Promise<string> {
    if (!/\.svg$/i.test(path)) return URL.createObjectURL(content);
    // SVG needs a declared type, and can hold scripts. A data URL, unlike a blob URL, has no origin.
    return `data:image/svg+xml,${encodeURIComponent(await content.text())}`;
}
