/** The only sites that a reader page can show in a frame. */
export const EMBED_ORIGINS = ['https://www.youtube-nocookie.com', 'https://player.vimeo.com'];

export function isEmbedUrl(url: string): boolean {
    return EMBED_ORIGINS.some((origin) => url.startsWith(`${origin}/`));
}
