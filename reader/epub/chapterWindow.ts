import { Mutex } from 'async-mutex';

import { type Chapter, loadChapter } from './chapter';
import type { Publication } from './publication';
import { createElement } from '../page/dom';
import { getMaxScrollY } from '../page/geometry';
import type { Section, SectionRegistry } from '../page/sectionRegistry';

const PRELOADED_SCREEN_COUNT = 3;

export interface MountedChapter {
    chapter: Chapter;
    section: Section;
}

/** The consecutive chapters that are rendered. It grows as the user scrolls in either direction. */
export interface ChapterWindow {
    getChapter(sectionIndex: number): MountedChapter;
    /** Adds an adjacent chapter to the window. Any other chapter replaces the window. */
    mountChapter(sectionIndex: number): Promise<MountedChapter>;
    extendWindow(isIdle: boolean): Promise<void>;
}

export function createChapterWindow(
    { archive, spine }: Publication,
    registry: SectionRegistry,
): ChapterWindow {
    const container = createElement('main', { class: 'reader-book' });
    const mountedChapters = new Map<number, MountedChapter>();
    const mutex = new Mutex();
    document.body.append(container);

    function insertChapter(sectionIndex: number, chapter: Chapter): MountedChapter {
        if (mountedChapters.has(sectionIndex - 1)) {
            container.append(chapter.element);
        } else if (mountedChapters.has(sectionIndex + 1)) {
            container.prepend(chapter.element);
        } else {
            container.querySelectorAll('img').forEach((image) => URL.revokeObjectURL(image.src));
            mountedChapters.forEach(({ section }) => registry.removeSection(section.index));
            mountedChapters.clear();
            container.replaceChildren(chapter.element);
        }
        const mounted = { chapter, section: registry.addSection(sectionIndex, chapter.element) };
        mountedChapters.set(sectionIndex, mounted);
        container.toggleAttribute('data-has-more', !mountedChapters.has(spine.length - 1));
        return mounted;
    }

    function mountChapter(sectionIndex: number): Promise<MountedChapter> {
        return mutex.runExclusive(async () => {
            const item = spine[sectionIndex];
            if (!item)
                throw new Error(`sectionIndex must be below ${spine.length}, got ${sectionIndex}`);
            const mounted = mountedChapters.get(sectionIndex);
            return mounted ?? insertChapter(sectionIndex, await loadChapter(archive, item));
        });
    }

    function findIndexToPreload(isIdle: boolean): number | null {
        const preloadDistance = PRELOADED_SCREEN_COUNT * window.innerHeight;
        const nextIndex = Math.max(...mountedChapters.keys()) + 1;
        const previousIndex = Math.min(...mountedChapters.keys()) - 1;
        if (nextIndex < spine.length && getMaxScrollY() - window.scrollY < preloadDistance) {
            return nextIndex;
        }
        // Inserting above needs a scroll correction, which would stop momentum scrolling on iOS.
        return isIdle && previousIndex >= 0 && window.scrollY < preloadDistance
            ? previousIndex
            : null;
    }

    return {
        mountChapter,
        getChapter(sectionIndex) {
            const mounted = mountedChapters.get(sectionIndex);
            if (!mounted) throw new Error(`sectionIndex ${sectionIndex} is not mounted`);
            return mounted;
        },
        async extendWindow(isIdle) {
            // Mounting resizes the page, which calls this again until the window is large enough.
            const sectionIndex = mutex.isLocked() ? null : findIndexToPreload(isIdle);
            if (sectionIndex !== null) await mountChapter(sectionIndex);
        },
    };
}
