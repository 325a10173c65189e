import type { ShareOutcome } from './highlightSharing';

export interface FileSharing {
    /** Opens the share sheet for the FileStorage file at `path`. A browser downloads the file. */
    shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
}
