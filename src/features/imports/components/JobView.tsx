import type { FC } from 'react';

import { hasAdditions } from '../jobStatus';
import type { ImportJob } from '../types';
import { EmptyPreview } from './EmptyPreview';
import { JobFailure } from './JobFailure';
import { JobPreview } from './JobPreview';
import { JobProgress } from './JobProgress';
import { JobResult } from './JobResult';

export const JobView: FC<{ job: ImportJob; isUnreachable: boolean }> = ({ job, isUnreachable }) => {
    switch (job.state) {
        case 'preview':
            return hasAdditions(job) ? <JobPreview job={job} /> : <EmptyPreview job={job} />;
        case 'done':
            return <JobResult job={job} />;
        case 'failed':
            return <JobFailure job={job} />;
        default:
            return <JobProgress job={job} state={job.state} isUnreachable={isUnreachable} />;
    }
};
