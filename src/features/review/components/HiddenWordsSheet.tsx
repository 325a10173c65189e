import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ModalSheet } from '@/components/ModalSheet';
import type { Highlight } from '@/services/api/types';

import { HiddenWordsPicker } from './HiddenWordsPicker';

interface HiddenWordsSheetProps {
    highlight: Highlight;
    isOpen: boolean;
    onClose: () => void;
}

export const HiddenWordsSheet: FC<HiddenWordsSheetProps> = ({ highlight, isOpen, onClose }) => {
    const { t } = useTranslation();
    return (
        <ModalSheet title={t('review.hiddenWords.title')} isOpen={isOpen} onClose={onClose}>
            <HiddenWordsPicker highlight={highlight} />
            <ActionButton label={t('common.done')} onPress={onClose} />
        </ModalSheet>
    );
};
