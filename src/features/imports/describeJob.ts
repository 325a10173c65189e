import { t } from 'i18next';

import type { ImportJob } from './types';

/** Returns the main count of the records that `job` adds, such as "12 highlights". */
export function describeAdditions({ counts, summary }: ImportJob): string {
    if (counts.highlightCount > 0)
        return t('common.highlightCount', { count: counts.highlightCount });
    if (counts.itemCount === 0) return t('imports.notes', { count: counts.noteCount });
    return t(summary.hasOnlyBooks ? 'imports.books' : 'common.itemCount', {
        count: counts.itemCount,
    });
}

/** Returns the source and file of `job`, such as "Kindle · My Clippings.txt". */
export function describeOrigin({ source, fileName }: ImportJob): string {
    return [t(`imports.sources.${source}.name`), fileName].filter(Boolean).join(' · ');
}

export function describeFailure(job: ImportJob): { title: string; message: string } {
    const code = job.errorCode ?? 'internal_error';
    const values = {
        source: t(`imports.sources.${job.source}.name`),
        detectedSource: t(`imports.sources.${job.detectedSource ?? job.source}.name`),
        expectedFiles: t(`imports.sources.${job.source}.expectedFiles`),
    };
    return {
        title: t(`imports.failures.${code}.title`, values),
        message: t(`imports.failures.${code}.message`, values),
    };
}
