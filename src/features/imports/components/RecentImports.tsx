import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { FC } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

import { describeAdditions, describeFailure, describeOrigin } from '../describeJob';
import { hasAdditions } from '../jobStatus';
import { SOURCES } from '../sources';
import type { ImportJob } from '../types';

/** Leads back to jobs that continued on the server after the user left their screen. */
export const RecentImports: FC<{ title: string; jobs: ImportJob[] }> = ({ title, jobs }) => {
    const navigation = useNavigation();
    if (jobs.length === 0) return null;
    return (
        <ListSection title={title}>
            {jobs.map((job) => (
                <ListRow
                    key={job.id}
                    icon={SOURCES[job.source].icon}
                    label={describeState(job)}
                    subtitle={describeOrigin(job)}
                    onPress={() => navigation.navigate('ImportJob', { jobId: job.id })}
                />
            ))}
        </ListSection>
    );
};

function describeState(job: ImportJob): string {
    if (job.state === 'failed') return describeFailure(job).title;
    if (job.state !== 'preview' && job.state !== 'done') return t(`imports.states.${job.state}`);
    if (!hasAdditions(job)) return t('imports.nothingNew.title');
    return t(`imports.results.${job.state}`, { additions: describeAdditions(job) });
}
