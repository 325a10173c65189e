import { useDownloadManager } from '@/hooks/useDownloadManager';
import { useAdapters } from '@/platform/AdaptersContext';
import { loadPdfAsset } from '@reader/pageBundles';
import type { Resource } from '@reader/protocol/pageMessages';

import type { ReaderChannel } from '../readerChannel';
import type { ReaderDocument } from '../readerDocument';
import { usePageMessage } from './usePageMessage';

/** Answers the page's requests for images, ranges of the document's file and pdf.js assets. */
export function usePageResources(channel: ReaderChannel, { item, content }: ReaderDocument): void {
    const { fileStorage } = useAdapters();
    const downloadManager = useDownloadManager();

    async function readImage(url: string): Promise<string | null> {
        if (url !== item.coverUrl && !content.imageUrls.includes(url)) return null;
        return fileStorage.readBase64(await downloadManager.loadImage(item.id, url));
    }

    async function readResource(resource: Resource): Promise<string | null> {
        switch (resource.kind) {
            case 'fileRange':
                return content.filePath && fileStorage.readBase64(content.filePath, resource);
            case 'image':
                return readImage(resource.url);
            case 'pdfAsset':
                return loadPdfAsset(resource.fileName);
        }
    }

    usePageMessage(channel, 'resourceRequest', async ({ requestId, resource }) => {
        // The page decides what a missing resource means: it omits an image, and fails on a file.
        const base64 = await readResource(resource).catch(() => null);
        channel.sendMessage({ type: 'resource', requestId, base64 });
    });
}
