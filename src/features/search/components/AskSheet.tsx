import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';

import { useAiAvailability } from '../hooks/useAiAvailability';
import type { Citation } from '../types';
import { ItemQuestionForm } from './ItemQuestionForm';
import { OfflineNote } from './OfflineNote';
import { SubscriptionRequiredView } from './SubscriptionRequiredView';

interface AskSheetProps {
    itemId: string;
    isOpen: boolean;
    onClose: () => void;
    onOpenPassage: (passage: { highlightId?: string; passageText: string }) => void;
}

/** Answers questions from the content and the highlights of one item. */
export const AskSheet: FC<AskSheetProps> = ({ itemId, isOpen, onClose, onOpenPassage }) => {
    const { t } = useTranslation();
    const availability = useAiAvailability();
    const handleOpenCitation = ({ highlightId, text }: Citation): void =>
        onOpenPassage({ highlightId: highlightId ?? undefined, passageText: text });
    return (
        <ModalSheet isOpen={isOpen} title={t('search.ask.sheetTitle')} onClose={onClose}>
            {availability === 'offline' && <OfflineNote feature="ask" />}
            {availability === 'lapsed' && <SubscriptionRequiredView onOpenPaywall={onClose} />}
            {availability === 'available' && (
                <ItemQuestionForm itemId={itemId} onOpenCitation={handleOpenCitation} />
            )}
        </ModalSheet>
    );
};
