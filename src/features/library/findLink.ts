const MAX_URL_LENGTH = 8000;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const EMBEDDED_URL = /https?:\/\/[^\s<>"“”]+/i;
const TOP_LEVEL_DOMAIN = /[^.]\.[^\d.][^.]+$/;
const ADDRESS_WITHOUT_DOMAIN = /^(localhost|[\d.]+|\[.+\])$/;

/** Returns the web address that `text` is, with or without a scheme, or else the first within it. */
export function findLink(text: string): string | null {
    const trimmedText = text.trim();
    const link = /\s/.test(trimmedText) ? null : parseWebAddress(trimmedText);
    if (link) return link;

    const [embeddedUrl] = EMBEDDED_URL.exec(trimmedText) ?? [];
    return embeddedUrl ? parseWebAddress(trimPunctuation(embeddedUrl)) : null;
}

function parseWebAddress(text: string): string | null {
    const address = SCHEME.test(text) ? text : `https://${text}`;
    if (address.length > MAX_URL_LENGTH || !URL.canParse(address)) return null;

    const { protocol, username, hostname, href } = new URL(address);
    // The parser reads "3.14" as the address 3.0.0.14, and "ada@example.com" as a user and a host.
    const hasHost =
        TOP_LEVEL_DOMAIN.test(hostname) ||
        (ADDRESS_WITHOUT_DOMAIN.test(hostname) && text.includes(hostname));
    const isWebAddress = /^https?:$/.test(protocol) && hasHost && !username;
    return isWebAddress && href.length <= MAX_URL_LENGTH ? href : null;
}

/** Removes the punctuation of the surrounding sentence from the end of `url`. */
function trimPunctuation(url: string): string {
    const punctuation = url.includes('(') ? ".,;:!?'’" : ".,;:!?'’)";
    let length = url.length;
    while (punctuation.includes(url.charAt(length - 1))) length--;
    return url.slice(0, length);
}
