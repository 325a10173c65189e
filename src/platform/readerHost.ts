export type ReaderHost = object;
