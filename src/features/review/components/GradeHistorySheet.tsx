import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatShortDate } from '@/i18n/formatDate';
import type { ReviewLog } from '@/services/api/types';

import { GradeBadge } from './GradeBadge';
import { describeInterval } from '../describeSchedule';

interface GradeHistorySheetProps {
    logs: ReviewLog[];
    isOpen: boolean;
    onClose: () => void;
}

export const GradeHistorySheet: FC<GradeHistorySheetProps> = ({ logs, ...sheetProps }) => {
    const { t } = useTranslation();
    return (
        <ModalSheet title={t('review.history.title')} {...sheetProps}>
            {logs.map(({ id, grade, reviewedAt, intervalDays }) => (
                <Row key={id} accessible gap="m">
                    <GradeBadge grade={grade} />
                    <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="m">
                        <Text variant="listLabel">{formatShortDate(new Date(reviewedAt))}</Text>
                        <Text variant="bodySmall" color="onSurfaceMuted">
                            {intervalDays === null
                                ? t('review.practice.title')
                                : t('review.history.interval', {
                                      interval: describeInterval(intervalDays),
                                  })}
                        </Text>
                    </Row>
                </Row>
            ))}
        </ModalSheet>
    );
};
