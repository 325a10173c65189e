import { createArticleView } from './articleView';
import { createTranscriptView } from './transcriptView';
import { loadFonts } from '../page/appearance';
import { startReader } from '../page/startReader';
import type { ArticleSource } from '../protocol/hostMessages';

startReader(async (source: ArticleSource, registry) => {
    await loadFonts();
    const createView = source.transcript.length > 0 ? createTranscriptView : createArticleView;
    return createView(source, registry);
});
