import type { Section } from './sectionRegistry';
import type { TextSpan } from '../anchoring/anchor';
import type { Player } from '../media/player';
import type { ContentsEntry, ReadingLocation } from '../protocol/pageMessages';

export interface SpanDetails {
    locationLabel: string;
    sortOrder: number;
    seconds?: number;
}

/** What differs between an article, a transcript, an ePub and a PDF. */
export interface DocumentView {
    contents: ContentsEntry[];
    sectionCount: number;
    /** True for a PDF, in whose text a newline ends a printed line and not a paragraph. */
    hasFixedLines: boolean;
    /** Returns the text of a section without rendering it. */
    readSectionText(sectionIndex: number): Promise<string>;
    /** Renders a section, if it is not rendered already. The caller scrolls to it. */
    mountSection(sectionIndex: number): Promise<Section>;
    /** Shows the start of the document if `position` is empty or invalid. */
    restorePosition(position: string): Promise<void>;
    showContentsEntry(entryIndex: number): Promise<void>;
    /** Follows a link whose target is inside the document. */
    followLink(link: HTMLAnchorElement): Promise<void>;
    getLocation(): ReadingLocation;
    /** Returns a function that measures the viewport y of what is now at the reading line. */
    createScrollAnchor(): () => number;
    describeSpan(section: Section, span: TextSpan): SpanDetails;
    /** Renders the sections near the viewport. `isIdle` is false while the page scrolls. */
    updateSections?(isIdle: boolean): void;
    /** Whether later sections have yet to be added below the end of the page. */
    hasMoreSections?(): boolean;
    setZoom?(zoom: number): void;
    player?: Player | null;
}
