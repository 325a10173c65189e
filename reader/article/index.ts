import { createArticleView } from './articleView';
import { createTranscriptView } from './transcriptView';
import { startReader } from '../page/startReader';
import type { ArticleSource } from '../protocol/hostMessages';

startReader(async (source: ArticleSource, registry) =>
    source.transcript.length > 0
        ? createTranscriptView(source, registry)
        : createArticleView(source, registry),
);
