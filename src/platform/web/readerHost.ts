import type { ReaderHost } from '../readerHost';
import { ReaderFrame } from './ReaderFrame';

export const readerHost: ReaderHost = { PageView: ReaderFrame };
