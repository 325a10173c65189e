/** What the app sends to the reader page. */
import type { Passage } from '../anchoring/anchor';

export interface PageAppearance {
    scheme: 'light' | 'dark';
    /** Each becomes the CSS custom property of the same name. */
    colors: Record<string, string>;
    fontSize: number;
    marginWidth: number;
    typeface: 'serif' | 'sans';
    /** The heights of the app's bars, which cover the top and bottom of the page. */
    topInset: number;
    bottomInset: number;
}

export interface PageHighlight extends Passage {
    id: string;
    color: string;
    hasNote: boolean;
}

export interface TranscriptParagraph {
    start: number;
    text: string;
    speaker?: string | null;
}

export interface MediaSource {
    kind: 'video' | 'audio';
    url: string;
    durationSeconds: number;
    coverUrl: string | null;
    /** Shows behind the cover, and in its absence. */
    fillColor: string;
}

export interface PlayerLabels {
    play: string;
    pause: string;
    seek: string;
    skipBack: string;
    skipForward: string;
    playEmbed: string;
    unavailable: string;
}

/** Anything that arrives as HTML or as a transcript. */
export interface ArticleSource {
    format: 'article';
    overline: string;
    title: string;
    byline: string;
    html: string;
    media: MediaSource | null;
    transcript: TranscriptParagraph[];
    chapters: { start: number; title: string; label: string }[];
    labels: PlayerLabels;
}

/** The page requests the bytes of the file in ranges. */
export interface FileSource {
    format: 'epub' | 'pdf';
    fileSize: number;
    /** The word before the page number in the location of a PDF highlight. */
    pageLabel: string;
}

export type DocumentSource = ArticleSource | FileSource;
export type ReaderFormat = DocumentSource['format'];

export interface OpenMessage {
    type: 'open';
    source: DocumentSource;
    language: string | null;
    appearance: PageAppearance;
    highlights: PageHighlight[];
    position: string;
    /** Shown in place of `position`, if the document contains it. */
    passage: Passage | null;
}

export type HostMessage =
    | OpenMessage
    | { type: 'setAppearance'; appearance: PageAppearance }
    | { type: 'setHighlights'; highlights: PageHighlight[] }
    | { type: 'setZoom'; zoom: number }
    | { type: 'showPassage'; passage: Passage }
    | { type: 'showContentsEntry'; entryIndex: number }
    | { type: 'showSection'; sectionIndex: number }
    | { type: 'clearSelection' }
    | { type: 'advanceSpeech' }
    | { type: 'stopSpeech' }
    | { type: 'resource'; requestId: number; base64: string | null };

export const ZOOM_RANGE = { min: 1, max: 4 };
