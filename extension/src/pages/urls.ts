import urlRules from '../../../server/margent/core/url_rules.json';

const TRACKING_PARAMETER = new RegExp(urlRules.trackingParameterPattern, 'i');
const HOST_TRACKING_PARAMETERS = new Map(Object.entries(urlRules.hostTrackingParameters));
const YOUTUBE_VIDEO_URL = new RegExp(urlRules.youtubeVideoPattern);
const X_POST_URL = new RegExp(urlRules.xPostPattern);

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
    return YOUTUBE_VIDEO_URL.exec(url)?.[1] ?? null;
}

export function findPostId(url: string): string | null {
    return X_POST_URL.exec(url)?.[2] ?? null;
}

export function getPageKind(url: string): 'page' | 'video' | 'thread' {
    if (findVideoId(url)) return 'video';
    return findPostId(url) ? 'thread' : 'page';
}
