import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineBanner } from '@/components/InlineBanner';
import { ScrollBody } from '@/components/ScrollBody';

import { describeAdditions, describeOrigin } from '../describeJob';
import { SOURCES } from '../sources';
import type { ImportJob } from '../types';
import { ItemSummaryList } from './ItemSummaryList';
import { JobPanel, type ProgressState } from './JobPanel';

interface JobProgressProps {
    job: ImportJob;
    state: ProgressState;
    isUnreachable: boolean;
}

export const JobProgress: FC<JobProgressProps> = ({ job, state, isUnreachable }) => {
    const { t } = useTranslation();
    const notice = isUnreachable ? 'unreachable' : 'background';
    const title =
        state === 'importing'
            ? t('imports.progress.adding', { additions: describeAdditions(job) })
            : t('imports.progress.finding', { count: job.fetchedCount });
    return (
        <ScrollBody>
            <JobPanel
                state={state}
                icon={SOURCES[job.source].icon}
                title={title}
                detail={describeOrigin(job)}
            />
            <InlineBanner
                icon={isUnreachable ? WifiOff : Info}
                title={t(`imports.progress.${notice}.title`)}
                detail={t(`imports.progress.${notice}.detail`)}
            />
            <ItemSummaryList summary={job.summary} />
        </ScrollBody>
    );
};
