import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { ScrollBody } from '@/components/ScrollBody';
import { StepHeading } from '@/components/StepHeading';

import { useDiscardImport } from '../hooks/useImportJob';
import type { ImportJob } from '../types';
import { CountTiles } from './CountTiles';
import { JobNotices } from './JobNotices';

/** The preview of an import that would add nothing. */
export const EmptyPreview: FC<{ job: ImportJob }> = ({ job }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const discard = useDiscardImport(job.id);
    const cause = job.counts.duplicateCount > 0 ? 'duplicates' : 'empty';
    return (
        <>
            <ScrollBody>
                <StepHeading
                    title={t('imports.nothingNew.title')}
                    detail={t(`imports.nothingNew.${cause}`)}
                />
                <CountTiles job={job} />
                <JobNotices job={job} />
            </ScrollBody>
            <ActionFooter>
                <ActionButton
                    label={t('common.done')}
                    isLoading={discard.isPending}
                    onPress={() =>
                        discard.mutate(undefined, { onSettled: () => navigation.goBack() })
                    }
                />
            </ActionFooter>
        </>
    );
};
