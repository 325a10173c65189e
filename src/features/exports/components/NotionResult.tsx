import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type FC, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollBody } from '@/components/ScrollBody';
import { playHaptic } from '@/services/haptics';

import type { NotionJob } from '../types';
import { NotionDestination } from './NotionDestination';

export const NotionResult: FC<{ job: NotionJob }> = ({ job }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const detailName = job.addedBlockCount > 0 ? 'nextTime' : 'unchanged';
    useEffect(() => playHaptic('success'), []);
    return (
        <>
            <ScrollBody>
                <ProgressPanel
                    fraction={1}
                    icon={Check}
                    ringLabel={t('common.done')}
                    title={t('exports.notion.result.added', { count: job.addedHighlightCount })}
                    detail={t(`exports.notion.result.${detailName}`)}
                />
                <NotionDestination job={job} />
            </ScrollBody>
            <ActionFooter>
                <ActionButton
                    label={t('common.done')}
                    onPress={() => navigation.dispatch(StackActions.popToTop())}
                />
            </ActionFooter>
        </>
    );
};
