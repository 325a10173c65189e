import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { ScrollBody } from '@/components/ScrollBody';
import { playHaptic } from '@/services/haptics';

import { describeAdditions, describeOrigin } from '../describeJob';
import { useHasPulledCards } from '../hooks/useHasPulledCards';
import type { ImportJob } from '../types';
import { ItemSummaryList } from './ItemSummaryList';
import { JobPanel } from './JobPanel';

export const JobResult: FC<{ job: ImportJob }> = ({ job }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const highlightIds = job.summary.practiceHighlightIds;
    const canPractice = highlightIds.length > 0;
    const hasPulledCards = useHasPulledCards(highlightIds);
    useEffect(() => playHaptic('success'), []);

    const openLibrary = (): void =>
        navigation.dispatch(StackActions.popTo('Home', { screen: 'Library' }));
    const handlePractice = (): void => {
        openLibrary();
        navigation.navigate('Practice', { highlightIds });
    };

    return (
        <>
            <ScrollBody>
                <JobPanel
                    state="done"
                    icon={Check}
                    title={t('imports.results.done', { additions: describeAdditions(job) })}
                    detail={
                        canPractice && job.reviewChoice
                            ? t(`imports.reviewChoices.${job.reviewChoice}.result`)
                            : describeOrigin(job)
                    }
                />
                <ItemSummaryList summary={job.summary} />
            </ScrollBody>
            <ActionFooter>
                {canPractice && (
                    <ActionButton
                        label={t('imports.practice')}
                        icon={Layers}
                        isLoading={!hasPulledCards}
                        onPress={handlePractice}
                    />
                )}
                <ActionButton
                    label={t('imports.openLibrary')}
                    variant={canPractice ? 'tonal' : 'filled'}
                    onPress={openLibrary}
                />
            </ActionFooter>
        </>
    );
};
