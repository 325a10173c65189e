import { dark, light } from '@/theme/tokens.json';

/** Returns CSS that defines each color token as a custom property of `selector`. */
export function buildThemeCss(selector: string): string {
    return `${selector} { color-scheme: light dark; ${formatProperties(light)} }
        @media (prefers-color-scheme: dark) { ${selector} { ${formatProperties(dark)} } }`;
}

function formatProperties(colors: Record<string, string>): string {
    return Object.entries(colors)
        .map(([name, value]) => `--${name}: ${value};`)
        .join(' ');
}
