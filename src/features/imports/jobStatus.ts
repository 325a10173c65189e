import type { ImportJob } from './types';

export function hasAdditions({ counts }: ImportJob): boolean {
    return counts.itemCount + counts.highlightCount + counts.noteCount > 0;
}

/** Whether the server is working on the job. */
export function isRunning({ state }: ImportJob): boolean {
    return state === 'uploaded' || state === 'parsing' || state === 'importing';
}

/** Whether `job` is running or waits for Confirm. */
export function isPending(job: ImportJob): boolean {
    return isRunning(job) || (job.state === 'preview' && hasAdditions(job));
}
