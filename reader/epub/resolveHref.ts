export interface ArchiveLocation {
    path: string;
    fragment: string;
}

/** Resolves `href`, which appears in the archive's file at `basePath`. */
export function resolveHref(href: string, basePath: string): ArchiveLocation {
    try {
        const encodedBasePath = basePath.split('/').map(encodeURIComponent).join('/');
        const url = new URL(href, `https://archive.invalid/${encodedBasePath}`);
        return {
            path: decodeURIComponent(url.pathname.slice(1)),
            fragment: decodeURIComponent(url.hash.slice(1)),
        };
    } catch {
        return { path: href, fragment: '' };
    }
}
