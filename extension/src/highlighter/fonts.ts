/** The build copies each `module` to `path`. The family names cannot collide with a page's own. */
export const OVERLAY_FONTS = [
    {
        family: 'Margent Inter',
        weight: 600,
        path: 'fonts/inter.woff2',
        module: '@fontsource/inter/files/inter-latin-600-normal.woff2',
    },
    {
        family: 'Margent Literata',
        weight: 400,
        path: 'fonts/literata.woff2',
        module: '@fontsource/literata/files/literata-latin-400-normal.woff2',
    },
] as const;
