import type { NotionJob, NotionStatus } from '@/features/exports/types';

/** Returns the status of a connected account, with a job if `jobFields` is given. */
export function buildNotionStatus(jobFields?: Partial<NotionJob>): NotionStatus {
    const job: NotionJob = {
        id: 'job',
        state: 'running',
        errorCode: null,
        parentPageId: 'page',
        parentPageTitle: 'Reading notes',
        parentPageUrl: 'https://notion.example/page',
        itemCount: 40,
        finishedItemCount: 14,
        addedBlockCount: 420,
        addedHighlightCount: 312,
        updatedAt: new Date().toISOString(),
        ...jobFields,
    };
    return { connection: { workspaceName: 'Ada’s Notion' }, job: jobFields ? job : null };
}
