import { createHeader } from './header';
import { type ContentsTarget, createSingleSectionView } from './singleSectionView';
import { findFirstIndex, findLastLeadingIndex } from '../anchoring/binarySearch';
import { getOffset } from '../anchoring/textIndex';
import { formatTimestamp } from '../media/formatTimestamp';
import { createPlayer, type Player } from '../media/player';
import { sendMessage } from '../page/bridge';
import type { DocumentView } from '../page/documentView';
import { createButton, createElement, hasSelection } from '../page/dom';
import { getElementTop, getReadingLine, getReadingOffset } from '../page/geometry';
import type { SectionRegistry } from '../page/sectionRegistry';
import type { ArticleSource, TranscriptParagraph } from '../protocol/hostMessages';

/** Renders the player above paragraphs whose timestamps seek. */
export function createTranscriptView(
    source: ArticleSource,
    registry: SectionRegistry,
): DocumentView {
    const { media, transcript, chapters } = source;
    const player = media && createPlayer(media, source, handleTimeChange);
    const rows = transcript.map((paragraph) => createRow(paragraph, player));
    const prose = createElement('div', { class: 'reader-prose' }, ...rows);
    const header = createHeader(source);
    const chapterSelector = createButton(
        { class: 'reader-chapter-selector' },
        () => sendMessage({ type: 'contentsRequest' }),
        chapters[0]?.label,
    );
    if (chapters.length > 0) header.append(chapterSelector);
    if (player) document.body.append(player.element);
    document.body.append(createElement('main', {}, header, prose));

    const section = registry.addSection(0, prose);
    const rowOffsets = rows.map((row) => getOffset(section.textIndex, row, 0));
    const view = createSingleSectionView(section, listChapterTargets(source, rows));

    function getRowSeconds(textOffset: number): number {
        const rowIndex = findLastLeadingIndex(rowOffsets, (rowOffset) => rowOffset <= textOffset);
        return Math.floor(transcript[rowIndex]?.start ?? 0);
    }

    function handleTimeChange(seconds: number): void {
        const chapterIndex = findLastLeadingIndex(chapters, ({ start }) => start <= seconds);
        chapterSelector.textContent = chapters[Math.max(0, chapterIndex)]?.label ?? '';
        markCurrentRow(seconds);
    }

    function markCurrentRow(seconds: number): void {
        const row =
            rows[findLastLeadingIndex(transcript, ({ start }) => Math.floor(start) <= seconds)];
        const previousRow = prose.querySelector('[aria-current]');
        if (!row || row === previousRow) return;
        previousRow?.removeAttribute('aria-current');
        row.setAttribute('aria-current', 'true');
        // Follow playback only while the user has not scrolled away from it.
        if (previousRow?.nextElementSibling === row && isInView(previousRow)) {
            window.scrollBy({ top: getElementTop(row) - getReadingLine(), behavior: 'smooth' });
        }
    }

    return {
        ...view,
        player,
        async restorePosition(position) {
            await view.restorePosition(position);
            if (window.scrollY > 0) player?.seekTo(getRowSeconds(getReadingOffset(section)));
        },
        async showContentsEntry(entryIndex) {
            await view.showContentsEntry(entryIndex);
            player?.seekTo(chapters[entryIndex]?.start ?? 0);
        },
        describeSpan(_, span) {
            const seconds = getRowSeconds(span.start);
            const sortOrder = seconds + span.start / section.textIndex.text.length;
            return { seconds, sortOrder, locationLabel: formatTimestamp(seconds) };
        },
    };
}

function isInView(element: Element): boolean {
    const { top, bottom } = element.getBoundingClientRect();
    return !hasSelection() && bottom > getReadingLine() && top < window.innerHeight;
}

function createRow(paragraph: TranscriptParagraph, player: Player | null): HTMLElement {
    const timestamp = createButton(
        { class: 'reader-timestamp' },
        () => player?.playFrom(paragraph.start),
        formatTimestamp(paragraph.start),
    );
    timestamp.disabled = player === null;
    const text = createElement('p', { dir: 'auto' }, paragraph.text);
    if (paragraph.speaker) text.dataset.speaker = paragraph.speaker;
    return createElement('div', { class: 'reader-transcript-row' }, timestamp, text);
}

function listChapterTargets(source: ArticleSource, rows: HTMLElement[]): ContentsTarget[] {
    return source.chapters.flatMap(({ start, title }) => {
        const isInChapter = (index: number): boolean =>
            (source.transcript[index]?.start ?? 0) >= start;
        const element = rows[findFirstIndex(rows.length - 1, isInChapter)];
        const entry = { title, depth: 0, detail: formatTimestamp(start) };
        return element ? [{ element, entry }] : [];
    });
}
