import type { FC } from 'react';

import { ErrorView } from '@/components/ErrorView';
import { PanelSkeleton } from '@/components/PanelSkeleton';
import { Screen } from '@/components/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeRequestError } from '@/i18n/describeRequestError';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ImportAppBar } from '../components/ImportAppBar';
import { JobView } from '../components/JobView';
import { useImportJob } from '../hooks/useImportJob';

export const ImportJobScreen: FC = () => {
    const { jobId } = useRouteParams<'ImportJob'>();
    const { data: job, error, refetch } = useImportJob(jobId);
    const isOnline = useIsOnline();
    const hasEnded = job?.state === 'done' || job?.state === 'failed';
    const placeholder = error ? (
        <ErrorView message={describeRequestError(error)} onRetry={() => refetch()} />
    ) : (
        <PanelSkeleton />
    );
    return (
        <Screen>
            <ImportAppBar step={hasEnded ? undefined : 3} />
            {job ? <JobView job={job} isUnreachable={!isOnline || error !== null} /> : placeholder}
        </Screen>
    );
};
