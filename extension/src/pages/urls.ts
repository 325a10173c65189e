// Keep these equal to the parameters that server/margent/library/duplicates.py ignores.
const TRACKING_PARAMETER =
    /^(utm_\w+|fbclid|gclid|dclid|gbraid|wbraid|msclkid|yclid|twclid|igshid|mc_cid|mc_eid|_hsenc|_hsmi|mkt_tok|ref_src|ref_url)$/i;
const HOST_TRACKING_PARAMETERS = new Map([
    ['x.com', ['s', 't']],
    ['www.youtube.com', ['si', 't', 'feature', 'pp']],
]);

export function isWebUrl(url: string | undefined): url is string {
    return url !== undefined && /^https?:\/\//.test(url) && URL.canParse(url);
}

/** Returns `url` without its fragment and tracking parameters. */
export function getPageKey(url: string): string {
    const { origin, hostname, pathname, searchParams } = new URL(url);
    const hostParameters = HOST_TRACKING_PARAMETERS.get(hostname) ?? [];
    const parameters = [...searchParams].filter(
        ([name]) => !TRACKING_PARAMETER.test(name) && !hostParameters.includes(name),
    );
    return `${origin}${pathname}?${new URLSearchParams(parameters)}`;
}

export function findVideoId(url: string): string | null {
    const { hostname, pathname, searchParams } = new URL(url);
    if (!/^(www|m)\.youtube\.com$/.test(hostname)) return null;
    if (pathname === '/watch') return searchParams.get('v');
    return /^\/(?:shorts|live)\/([\w-]+)/.exec(pathname)?.[1] ?? null;
}

export function findPostId(url: string): string | null {
    return /^https:\/\/x\.com\/\w+(?:\/web)?\/status\/(\d+)/.exec(url)?.[1] ?? null;
}

export function getPageKind(url: string): 'page' | 'video' | 'thread' {
    if (findVideoId(url)) return 'video';
    return findPostId(url) ? 'thread' : 'page';
}
