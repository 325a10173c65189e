import type { ReaderHost } from '../readerHost';
import { ReaderWebView } from './ReaderWebView';

export const readerHost: ReaderHost = { PageView: ReaderWebView };
