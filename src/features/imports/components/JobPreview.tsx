import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { InlineBanner } from '@/components/InlineBanner';
import { ScrollBody } from '@/components/ScrollBody';
import { StepHeading } from '@/components/StepHeading';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeRequestError } from '@/i18n/describeRequestError';

import { describeOrigin } from '../describeJob';
import { useConfirmImport, useDiscardImport } from '../hooks/useImportJob';
import type { ImportJob, ReviewChoice } from '../types';
import { CountTiles } from './CountTiles';
import { ItemSummaryList } from './ItemSummaryList';
import { JobNotices } from './JobNotices';
import { OfflineNotice } from './OfflineNotice';
import { ReviewChoicePicker } from './ReviewChoicePicker';

export const JobPreview: FC<{ job: ImportJob }> = ({ job }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { needsReviewChoice } = job.summary;
    const [choice, setChoice] = useState<ReviewChoice>(needsReviewChoice ? 'gradual' : 'tomorrow');
    const confirmation = useConfirmImport(job.id);
    const discard = useDiscardImport(job.id);
    const error = confirmation.error ?? discard.error;

    return (
        <>
            <ScrollBody>
                <StepHeading title={t('imports.preview.title')} detail={describeOrigin(job)} />
                <CountTiles job={job} />
                {needsReviewChoice && (
                    <ReviewChoicePicker
                        highlightCount={job.counts.highlightCount}
                        value={choice}
                        onChange={setChoice}
                    />
                )}
                <ItemSummaryList summary={job.summary} />
                <JobNotices job={job} />
                <ActionButton
                    label={t('imports.preview.discard')}
                    variant="text"
                    isLoading={discard.isPending}
                    isDisabled={!isOnline}
                    onPress={() =>
                        discard.mutate(undefined, { onSuccess: () => navigation.goBack() })
                    }
                />
            </ScrollBody>
            <ActionFooter>
                <OfflineNotice />
                {error && isOnline && (
                    <InlineBanner
                        icon={CircleAlert}
                        tone="error"
                        title={describeRequestError(error)}
                    />
                )}
                <ActionButton
                    label={t('imports.preview.confirm')}
                    isLoading={confirmation.isPending}
                    isDisabled={!isOnline}
                    onPress={() => confirmation.mutate(choice)}
                />
            </ActionFooter>
        </>
    );
};
