import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { Highlight } from '@/services/api/types';

import { GradeHistorySheet } from './GradeHistorySheet';
import { HiddenWordsSheet } from './HiddenWordsSheet';
import { useDueStatus } from '../hooks/useDueStatus';
import { locateChosenPhrases } from '../recall/hiddenPhrases';
import { listHighlightLogs } from '../repositories/reviewLogRepository';

/** The review switch, next due date, hidden words and grade history of one highlight. */
export const HighlightSchedulePanel: FC<{ highlight: Highlight }> = ({ highlight }) => {
    const { t } = useTranslation();
    const updateHighlight = useUpdateRecord('highlight');
    const dueStatus = useDueStatus(highlight);
    const [openSheet, setOpenSheet] = useState<'hiddenWords' | 'history' | null>(null);
    const { data: logs = [] } = useLocalQuery({
        queryKey: ['review', 'logs', highlight.id],
        tables: ['reviewLogs'],
        queryFn: (database) => listHighlightLogs(database, highlight.id),
    });
    const hasChosenPhrases = locateChosenPhrases(highlight).length > 0;

    return (
        <>
            <ListSection>
                <ListRow
                    icon={Layers}
                    label={t('review.schedule.include')}
                    subtitle={dueStatus}
                    trailing={
                        <ToggleSwitch
                            label={t('review.schedule.include')}
                            isOn={highlight.inReview}
                            onChange={(inReview) => updateHighlight(highlight.id, { inReview })}
                        />
                    }
                />
                <ListRow
                    icon={EyeOff}
                    label={t('review.hiddenWords.title')}
                    value={t(`review.hiddenWords.${hasChosenPhrases ? 'chosen' : 'automatic'}`)}
                    onPress={() => setOpenSheet('hiddenWords')}
                />
                <ListRow
                    icon={ListChecks}
                    label={t('review.history.title')}
                    value={t('review.history.count', { count: logs.length })}
                    onPress={logs.length > 0 ? () => setOpenSheet('history') : undefined}
                />
            </ListSection>
            <HiddenWordsSheet
                highlight={highlight}
                isOpen={openSheet === 'hiddenWords'}
                onClose={() => setOpenSheet(null)}
            />
            <GradeHistorySheet
                logs={logs}
                isOpen={openSheet === 'history'}
                onClose={() => setOpenSheet(null)}
            />
        </>
    );
};
