import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { InlineBanner } from '@/components/InlineBanner';
import { ModalSheet } from '@/components/ModalSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAdapters } from '@/platform/AdaptersContext';

import { GRADES } from '../../scheduling';
import { GradeBadge } from '../GradeBadge';

interface GradeGuideSheetProps {
    isOpen: boolean;
    onClose: () => void;
}

export const GradeGuideSheet: FC<GradeGuideSheetProps> = ({ isOpen, onClose }) => {
    const { t } = useTranslation();
    const { keyboardShortcuts } = useAdapters();
    return (
        <ModalSheet title={t('review.guide.title')} isOpen={isOpen} onClose={onClose}>
            <Text color="onSurfaceVariant">{t('review.guide.introduction')}</Text>
            {GRADES.map((grade) => (
                <Row key={grade} accessible gap="m">
                    <GradeBadge grade={grade} />
                    <Text flex={1}>{t(`review.guide.${grade}`)}</Text>
                </Row>
            ))}
            <InlineBanner
                icon={MoveHorizontal}
                title={t('review.guide.swipeHint')}
                detail={keyboardShortcuts.isAvailable ? t('review.guide.keyboardHint') : undefined}
            />
            <ActionButton label={t('review.guide.confirm')} onPress={onClose} />
        </ModalSheet>
    );
};
