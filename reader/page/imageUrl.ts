/** Returns a URL that shows `content`. Browsers detect every image format but SVG from its bytes. */
export async function createImageUrl(content: Blob): Promise<string> {
    const isSvg = (await content.slice(0, 64).text()).trimStart().startsWith('<');
    if (!isSvg) return URL.createObjectURL(content);
    // An SVG can hold scripts. Opened on its own, a blob URL would run them with this page's origin.
    return `data:image/svg+xml,${encodeURIComponent(await content.text())}`;
}
