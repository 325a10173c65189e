import type { PageAppearance } from '../protocol/hostMessages';

export function applyAppearance({ scheme, typeface, colors, ...lengths }: PageAppearance): void {
    const { dataset, style } = document.documentElement;
    dataset.scheme = scheme;
    dataset.typeface = typeface;
    for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
    for (const [name, length] of Object.entries(lengths)) {
        style.setProperty(`--${name}`, `${length}px`);
    }
}

/** Loads the Latin faces ahead of the text, which is then laid out once and not once per face. */
export async function loadFonts(): Promise<void> {
    const fonts = [
        '1em Literata',
        'italic 1em Literata',
        '600 1em Literata',
        '1em Inter',
        '600 1em Inter',
    ];
    await Promise.all(fonts.map((font) => document.fonts.load(font)));
}
