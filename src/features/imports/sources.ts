import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Podcast from 'lucide-react-native/icons/podcast';
import Tablet from 'lucide-react-native/icons/tablet';

import type { LucideIcon } from '@/components/Icon';
import type strings from '@/i18n/en/imports.json';
import type { ColorName } from '@/theme/theme';

import type { ImportSource } from './types';

/** X has no importer: the browser extension saves its bookmarks. */
export type SourceName = ImportSource | 'x';

/** Selects the label and instructions in `imports.methods`. */
export type MethodName = keyof typeof strings.methods;

export interface TokenMethod {
    kind: 'token';
    name: 'readwiseToken' | 'zoteroKey';
    source: ImportSource;
    tokenPageUrl: string;
}

/** One way to get highlights out of a source. */
export type ImportMethod =
    | TokenMethod
    | { kind: 'file'; name: MethodName; source: ImportSource }
    | { kind: 'extension'; name: MethodName };

interface SourceDefinition {
    icon: LucideIcon;
    color?: ColorName;
    methods: [ImportMethod, ...ImportMethod[]];
}

export const SOURCES: Record<SourceName, SourceDefinition> = {
    kindle: {
        icon: Tablet,
        color: 'highlightYellow',
        methods: [
            { kind: 'file', name: 'kindleClippings', source: 'kindle' },
            { kind: 'file', name: 'kindleNotebook', source: 'kindle' },
            { kind: 'extension', name: 'kindleSync' },
        ],
    },
    kobo: {
        icon: BookMarked,
        color: 'highlightPink',
        methods: [{ kind: 'file', name: 'koboFile', source: 'kobo' }],
    },
    apple_books: {
        icon: BookOpen,
        color: 'highlightBlue',
        methods: [
            { kind: 'file', name: 'appleBooksDatabases', source: 'apple_books' },
            { kind: 'file', name: 'appleBooksEmail', source: 'apple_books' },
        ],
    },
    readwise: {
        icon: Highlighter,
        methods: [
            {
                kind: 'token',
                name: 'readwiseToken',
                source: 'readwise',
                tokenPageUrl: 'https://readwise.io/access_token',
            },
            { kind: 'file', name: 'readwiseFile', source: 'readwise' },
        ],
    },
    goodreads: {
        icon: LibraryBig,
        methods: [{ kind: 'file', name: 'goodreadsFile', source: 'goodreads' }],
    },
    zotero: {
        icon: GraduationCap,
        methods: [
            {
                kind: 'token',
                name: 'zoteroKey',
                source: 'zotero',
                tokenPageUrl: 'https://www.zotero.org/settings/keys/new',
            },
            { kind: 'file', name: 'zoteroFile', source: 'zotero' },
        ],
    },
    snipd: { icon: Podcast, methods: [{ kind: 'file', name: 'snipdFile', source: 'snipd' }] },
    x: { icon: Bookmark, methods: [{ kind: 'extension', name: 'xBookmarks' }] },
    pdf: { icon: FileText, methods: [{ kind: 'file', name: 'pdfFile', source: 'pdf' }] },
    markdown: {
        icon: FileCode,
        methods: [{ kind: 'file', name: 'markdownFile', source: 'markdown' }],
    },
};
