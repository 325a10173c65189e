import { getBody } from './chapter';
import { createChapterWindow, type MountedChapter } from './chapterWindow';
import { openPublication, readDocument } from './publication';
import { resolveHref } from './resolveHref';
import { findLastLeadingIndex } from '../anchoring/binarySearch';
import { createTextIndex, getOffset } from '../anchoring/textIndex';
import { loadFonts } from '../page/appearance';
import { sendMessage } from '../page/bridge';
import type { DocumentView } from '../page/documentView';
import { readFootnote } from '../page/footnotes';
import {
    clampFraction,
    createTextScrollAnchor,
    findCurrentSection,
    getElementTop,
    getOffsetTop,
    getReadingOffset,
    scrollToReadingLine,
} from '../page/geometry';
import { findFragmentTarget } from '../page/sanitize';
import type { Section, SectionRegistry } from '../page/sectionRegistry';
import type { FileSource } from '../protocol/hostMessages';

/** Shows a book as one continuous scroll. Its position is a CFI. */
export async function createEpubView(
    { fileSize }: FileSource,
    registry: SectionRegistry,
): Promise<DocumentView> {
    const [publication] = await Promise.all([openPublication(fileSize), loadFonts()]);
    const { archive, spine, navigation } = publication;
    const { getChapter, mountChapter, extendWindow } = createChapterWindow(publication, registry);

    function getCurrentChapter(): MountedChapter {
        return getChapter(findCurrentSection(registry.listSections())?.index ?? 0);
    }

    function findEntryIndex(section: Section, offset: number): number {
        return findLastLeadingIndex(navigation, ({ sectionIndex, fragment }) =>
            sectionIndex === section.index
                ? getFragmentOffset(section, fragment) <= offset
                : sectionIndex < section.index,
        );
    }

    async function showFragment(sectionIndex: number, fragment: string): Promise<void> {
        const { section } = await mountChapter(sectionIndex);
        scrollToOffset(section, getFragmentOffset(section, fragment));
    }

    return {
        contents: navigation.map(({ title, depth }) => ({ title, depth })),
        sectionCount: spine.length,
        hasFixedLines: false,
        async readSectionText(sectionIndex) {
            const source = await readDocument(archive, spine[sectionIndex]?.path ?? '');
            return createTextIndex(getBody(source)).text;
        },
        mountSection: async (sectionIndex) => (await mountChapter(sectionIndex)).section,
        async restorePosition(position) {
            const index = spine.findIndex(({ cfiBase }) =>
                position.startsWith(`epubcfi(${cfiBase}!`),
            );
            const { chapter, section } = await mountChapter(Math.max(0, index));
            if (index >= 0) scrollToOffset(section, chapter.convertCfiToOffset(position));
        },
        async showContentsEntry(entryIndex) {
            const entry = navigation[entryIndex];
            if (entry) await showFragment(entry.sectionIndex, entry.fragment);
        },
        async followLink(link) {
            const section = registry.listSections().find(({ element }) => element.contains(link));
            const basePath = spine[section?.index ?? 0]?.path ?? '';
            const { path, fragment } = resolveHref(link.getAttribute('href') ?? '', basePath);
            const sectionIndex = spine.findIndex((item) => item.path === path);
            if (sectionIndex < 0) return;
            const source = await readDocument(archive, path);
            const footnote = readFootnote(link, source.getElementById(fragment));
            if (footnote) sendMessage({ type: 'footnote', text: footnote });
            else await showFragment(sectionIndex, fragment);
        },
        getLocation() {
            const { chapter, section } = getCurrentChapter();
            const offset = getReadingOffset(section);
            const readFraction = getTextFraction(section, offset) * chapter.sizeFraction;
            return {
                position: chapter.convertOffsetToCfi(offset),
                progress: clampFraction(chapter.startFraction + readFraction),
                sectionIndex: section.index,
                entryIndex: findEntryIndex(section, offset),
            };
        },
        createScrollAnchor: () => createTextScrollAnchor(getCurrentChapter().section),
        describeSpan: (section, { start }) => ({
            locationLabel: navigation[findEntryIndex(section, start)]?.title ?? '',
            sortOrder: section.index + getTextFraction(section, start),
        }),
        updateSections: extendWindow,
        hasMoreSections: () => registry.listSections().at(-1)?.index !== spine.length - 1,
    };
}

function getTextFraction({ textIndex }: Section, offset: number): number {
    return clampFraction(offset / textIndex.text.length);
}

function getFragmentOffset({ element, textIndex }: Section, fragment: string): number {
    const target = fragment ? findFragmentTarget(element, fragment) : null;
    return target ? getOffset(textIndex, target, 0) : 0;
}

/** Offset 0 shows the top of the section, which can be a picture that precedes all text. */
function scrollToOffset(section: Section, offset: number): void {
    scrollToReadingLine(
        offset > 0 ? getOffsetTop(section, offset) : getElementTop(section.element),
    );
}
