import type { ReaderHost } from '../readerHost';

export const readerHost: ReaderHost = {};
