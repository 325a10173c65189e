import { Container, EpubCFI, Navigation, type NavItem, Packaging } from '@likecoin/epub-ts';

import { type Archive, openArchive } from './archive';
import { type ArchiveLocation, resolveHref } from './resolveHref';
import type { ContentsEntry } from '../protocol/pageMessages';

export interface SpineItem {
    path: string;
    cfiBase: string;
    /** The shares of the book, by file size, that precede this item and that it holds. */
    startFraction: number;
    sizeFraction: number;
}

export interface NavigationEntry extends ContentsEntry, ArchiveLocation {
    sectionIndex: number;
}

export interface Publication {
    archive: Archive;
    spine: SpineItem[];
    navigation: NavigationEntry[];
}

export async function openPublication(fileSize: number): Promise<Publication> {
    const archive = await openArchive(fileSize);
    const { packagePath = '' } = new Container(
        await readDocument(archive, 'META-INF/container.xml'),
    );
    const packaging = new Packaging(await readDocument(archive, packagePath));
    const spine = listSpineItems(archive, packaging, packagePath);
    if (spine.length === 0) throw new Error(`package ${packagePath} has no readable spine item`);

    const navigationHref = packaging.navPath || packaging.ncxPath;
    const navigationPath = navigationHref ? resolveHref(navigationHref, packagePath).path : '';
    return { archive, spine, navigation: await readNavigation(archive, navigationPath, spine) };
}

/** Parses the file as XML or, because many books are not well-formed, else as HTML. */
export async function readDocument(archive: Archive, path: string): Promise<Document> {
    const markup = await archive.readText(path);
    const parser = new DOMParser();
    const xmlDocument = parser.parseFromString(markup, 'application/xhtml+xml');
    const isWellFormed = xmlDocument.querySelector('parsererror') === null;
    return isWellFormed ? xmlDocument : parser.parseFromString(markup, 'text/html');
}

function listSpineItems(archive: Archive, packaging: Packaging, packagePath: string): SpineItem[] {
    const files = packaging.spine.flatMap(({ id, idref, index }) => {
        const href = packaging.manifest[idref]?.href;
        const path = href ? resolveHref(href, packagePath).path : '';
        const size = archive.getFileSize(path);
        const cfiBase = new EpubCFI().generateChapterComponent(packaging.spineNodeIndex, index, id);
        return size > 0 ? [{ path, cfiBase, size }] : [];
    });
    const totalSize = files.reduce((sum, { size }) => sum + size, 0);
    let precedingSize = 0;
    return files.map(({ size, ...file }) => {
        const startFraction = precedingSize / totalSize;
        precedingSize += size;
        return { ...file, startFraction, sizeFraction: size / totalSize };
    });
}

async function readNavigation(
    archive: Archive,
    navigationPath: string,
    spine: SpineItem[],
): Promise<NavigationEntry[]> {
    if (archive.getFileSize(navigationPath) === 0) return [];
    const sectionIndexes = new Map(spine.map(({ path }, index) => [path, index]));

    function flattenItems(items: NavItem[], depth: number): NavigationEntry[] {
        return items.flatMap(({ href, label, subitems = [] }) => {
            const children = flattenItems(subitems, depth + 1);
            // A heading without a link leads to its first child.
            const location = href ? resolveHref(href, navigationPath) : children[0];
            const sectionIndex = location && sectionIndexes.get(location.path);
            if (!location || sectionIndex === undefined) return children;
            const title = label.trim().replace(/\s+/g, ' ');
            return [{ ...location, sectionIndex, title, depth }, ...children];
        });
    }

    return flattenItems(new Navigation(await readDocument(archive, navigationPath)).toc, 0);
}
