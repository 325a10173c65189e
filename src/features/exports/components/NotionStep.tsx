import { type FC, useState } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { useIsOnline } from '@/hooks/useIsOnline';

import { describeNotionError } from '../describeNotionError';
import { NotionConnectForm } from './NotionConnectForm';
import { NotionPageForm } from './NotionPageForm';
import { NotionProgress } from './NotionProgress';
import { NotionResult } from './NotionResult';
import { useNotionStatus } from '../hooks/useNotion';

/** Shows the step that the server's status calls for: connect, choose a page, progress or result. */
export const NotionStep: FC = () => {
    const { data: status, error, refetch } = useNotionStatus();
    const isOnline = useIsOnline();
    // A result is shown only for a job that this screen saw running.
    const [watchedJobId, setWatchedJobId] = useState<string>();

    if (!status) {
        if (!error) return <PanelSkeleton />;
        return <ErrorView message={describeNotionError(error)} onRetry={() => refetch()} />;
    }
    const { connection, job } = status;
    if (!connection) return <NotionConnectForm />;
    if (job?.state === 'running') {
        if (job.id !== watchedJobId) setWatchedJobId(job.id);
        return <NotionProgress job={job} isUnreachable={!isOnline || error !== null} />;
    }
    if (job?.state === 'done' && job.id === watchedJobId) return <NotionResult job={job} />;
    return <NotionPageForm workspaceName={connection.workspaceName} lastJob={job} />;
};
