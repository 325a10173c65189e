import type { Archive } from './archive';
import { resolveHref } from './resolveHref';

/** The declarations that carry meaning, such as emphasis and verse. The reader sets the others. */
const ALLOWED_VALUES: Record<string, RegExp> = {
    display: /^(none|block|inline)$/,
    float: /^right$/,
    'font-style': /^\w+$/,
    'font-variant-caps': /^[\w-]+$/,
    'font-weight': /^\w+$/,
    'list-style-type': /^[\w-]+$/,
    'margin-bottom': /^[12](\.\d+)?em$/,
    'margin-left': /^[1-3](\.\d+)?em$/,
    'margin-top': /^[12](\.\d+)?em$/,
    'text-align': /^(center|right)$/,
    'text-decoration-line': /^[\w-]+$/,
    'text-transform': /^\w+$/,
    'vertical-align': /^(sub|super)$/,
};

/** Returns the allowed CSS of `source`, the document at `path`, limited to `scopeSelector`. */
export async function readPublisherStyles(
    archive: Archive,
    source: Document,
    path: string,
    scopeSelector: string,
): Promise<string> {
    const elements = source.querySelectorAll('style, link[rel="stylesheet"]');
    const stylesheets = await Promise.all(
        Array.from(elements, (element) => {
            const href = element.getAttribute('href');
            if (!href) return element.textContent;
            return archive.readText(resolveHref(href, path).path).catch(() => '');
        }),
    );
    return stylesheets
        .flatMap(parseStyleRules)
        .map((rule) => `${scopeSelector} :is(${rule.selectorText}) {${filterDeclarations(rule)}}`)
        .join('\n');
}

function parseStyleRules(css: string): CSSStyleRule[] {
    const stylesheet = new CSSStyleSheet();
    stylesheet.replaceSync(css);
    return [...stylesheet.cssRules].filter((rule) => rule instanceof CSSStyleRule);
}

function filterDeclarations({ style }: CSSStyleRule): string {
    return Object.entries(ALLOWED_VALUES)
        .filter(([property, pattern]) => pattern.test(style.getPropertyValue(property)))
        .map(([property]) => `${property}: ${style.getPropertyValue(property)};`)
        .join('');
}
