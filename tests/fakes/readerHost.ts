import type { ReaderHost } from '@/platform/readerHost';

export function createFakeReaderHost(): ReaderHost {
    return {};
}
