import type { ImportJob } from '@/features/imports/types';

export interface ImportJobFields extends Partial<Omit<ImportJob, 'counts' | 'summary'>> {
    counts?: Partial<ImportJob['counts']>;
    summary?: Partial<ImportJob['summary']>;
}

/** By default, the preview of 12 Kindle highlights from 2 books. */
export function buildImportJob({ counts, summary, ...fields }: ImportJobFields = {}): ImportJob {
    return {
        id: 'job',
        source: 'kindle',
        state: 'preview',
        fileName: 'My Clippings.txt',
        fetchedCount: 0,
        reviewChoice: null,
        error: null,
        errorCode: null,
        detectedSource: null,
        createdAt: new Date().toISOString(),
        ...fields,
        counts: {
            itemCount: 2,
            noteOnlyItemCount: 0,
            highlightCount: 12,
            noteCount: 0,
            duplicateCount: 0,
            skippedCount: 0,
            ...counts,
        },
        summary: {
            items: [],
            changedItemCount: 2,
            hasOnlyBooks: true,
            skipped: [],
            warnings: [],
            needsReviewChoice: false,
            practiceHighlightIds: [],
            ...summary,
        },
    };
}
