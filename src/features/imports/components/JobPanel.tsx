import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { LucideIcon } from '@/components/Icon';
import { ProgressPanel } from '@/components/ProgressPanel';

const STATE_FRACTIONS = { uploaded: 0.15, parsing: 0.4, importing: 0.75, done: 1 };

export type ProgressState = keyof typeof STATE_FRACTIONS;

interface JobPanelProps {
    state: ProgressState;
    icon: LucideIcon;
    title: string;
    detail: string;
}

/** A ring that is labeled with the job's state and fills as the job moves through its states. */
export const JobPanel: FC<JobPanelProps> = ({ state, ...panelProps }) => {
    const { t } = useTranslation();
    return (
        <ProgressPanel
            {...panelProps}
            fraction={STATE_FRACTIONS[state]}
            ringLabel={t(`imports.states.${state}`)}
        />
    );
};
