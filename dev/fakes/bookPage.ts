import type { RecognizedPage } from '@/platform/textRecognizer';

const WIDTH = 700;
const HEIGHT = 900;
const LINE_TEXTS = [
    'I went to the woods because I wished to live',
    'deliberately, to front only the essential facts',
    'of life, and see if I could not learn what it',
    'had to teach, and not, when I came to die, dis-',
    'cover that I had not lived. I did not wish to',
    'live what was not life, living is so dear; nor',
    'did I wish to practise resignation, unless it',
    'was quite necessary. I wanted to live deep and',
    'suck out all the marrow of life, to live so',
    'sturdily and Spartan-like as to put to rout all',
    'that was not life, to cut a broad swath and',
    'shave close, to drive life into a corner, and',
    'reduce it to its lowest terms, and, if it proved',
];

/** Draws a page of Walden as an SVG image, and returns it with the frame of each line. */
export function buildBookPage(): RecognizedPage {
    const lines = LINE_TEXTS.map((text, index) => ({
        text,
        frame: { left: 32, top: 72 + index * 60, width: 636, height: 50 },
    }));
    const elements = lines.map(
        ({ text, frame }) => `<text x="44" y="${frame.top + 35}" textLength="612">${text}</text>`,
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">
        <rect width="100%" height="100%" fill="#EDE4CF"/>
        <g font-family="serif" font-size="31" fill="#2A241D">${elements.join('')}</g></svg>`;
    return {
        imageUri: `data:image/svg+xml;base64,${btoa(svg)}`,
        width: WIDTH,
        height: HEIGHT,
        lines,
    };
}
