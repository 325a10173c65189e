import type { RecognizedLine } from '@/platform/textRecognizer';

const LINE_END_HYPHEN = /\p{L}[-\u00ad\u2010]$/u;
const LOWERCASE_START = /^\p{Ll}/u;
// An unspaced dash, or Chinese or Japanese text.
const UNSPACED_END = /(\S—|[\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef])$/;

/** Returns the text of each run of consecutive selected lines. */
export function buildPassages(
    lines: Pick<RecognizedLine, 'text'>[],
    selectedIndexes: ReadonlySet<number>,
): string[] {
    const runs: string[][] = [];
    lines.forEach(({ text }, index) => {
        if (!selectedIndexes.has(index)) return;
        if (!selectedIndexes.has(index - 1)) runs.push([]);
        runs.at(-1)?.push(text.trim());
    });
    return runs.map((run) => run.reduce(appendLine));
}

function appendLine(text: string, line: string): string {
    if (LINE_END_HYPHEN.test(text)) {
        // Before a capital, as in "Anglo-Saxon", the hyphen belongs to the word.
        return (LOWERCASE_START.test(line) ? text.slice(0, -1) : text) + line;
    }
    return UNSPACED_END.test(text) ? text + line : `${text} ${line}`;
}
