import Info from 'lucide-react-native/icons/info';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { FieldError } from '@/components/FieldError';
import { InlineBanner } from '@/components/InlineBanner';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollBody } from '@/components/ScrollBody';
import { formatPercent } from '@/i18n/formatNumber';

import { describeNotionError } from '../describeNotionError';
import { useCancelNotionExport } from '../hooks/useNotion';
import type { NotionJob } from '../types';
import { NotionDestination } from './NotionDestination';

interface NotionProgressProps {
    job: NotionJob;
    isUnreachable: boolean;
}

export const NotionProgress: FC<NotionProgressProps> = ({ job, isUnreachable }) => {
    const { t } = useTranslation();
    const { mutate: cancelExport, isPending, error } = useCancelNotionExport();
    const fraction = job.finishedItemCount / Math.max(job.itemCount, 1);
    const noticeName = isUnreachable ? 'unreachable' : 'background';
    const notice = t(`exports.notion.progress.${noticeName}`, { returnObjects: true });
    return (
        <>
            <ScrollBody>
                <ProgressPanel
                    fraction={fraction}
                    icon={NotebookText}
                    ringLabel={formatPercent(fraction)}
                    title={t('exports.notion.progress.title')}
                    detail={t('exports.notion.progress.detail', {
                        finishedCount: job.finishedItemCount,
                        items: t('common.itemCount', { count: job.itemCount }),
                        highlights: t('common.highlightCount', { count: job.addedHighlightCount }),
                    })}
                />
                <InlineBanner icon={isUnreachable ? WifiOff : Info} {...notice} />
                <NotionDestination job={job} />
            </ScrollBody>
            <ActionFooter>
                {error && <FieldError message={describeNotionError(error)} />}
                <ActionButton
                    variant="tonal"
                    label={t('exports.notion.progress.stop')}
                    isLoading={isPending}
                    isDisabled={isUnreachable}
                    onPress={cancelExport}
                />
            </ActionFooter>
        </>
    );
};
