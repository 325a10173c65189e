import BookOpen from 'lucide-react-native/icons/book-open';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuAction, MenuSheet } from '@/components/MenuSheet';
import { ModalSheet } from '@/components/ModalSheet';
import { TagPicker } from '@/components/TagPicker';
import { TextEditSheet } from '@/components/TextEditSheet';
import { ShareHighlightSheet } from '@/features/sharing/components/ShareHighlightSheet';
import { useOpenHighlightSource } from '@/hooks/useOpenHighlightSource';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import maxLengths from '@/services/api/maxLengths.json';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { useSetInReview } from '../../hooks/useSetInReview';
import { HiddenWordsSheet } from '../HiddenWordsSheet';
import { GradeGuideSheet } from '../session/GradeGuideSheet';

export type CardSheetName =
    'editMenu' | 'moreMenu' | 'text' | 'note' | 'tags' | 'hiddenWords' | 'share' | 'gradeGuide';

export interface CardSheetRequest {
    /** Null once the sheet is closed. */
    name: CardSheetName | null;
    highlight: SourcedHighlight;
}

interface CardSheetsProps {
    request: CardSheetRequest;
    currentCard: SourcedHighlight;
    onChange: (request: CardSheetRequest) => void;
}

/** The menus and editors that open from a card. */
export const CardSheets: FC<CardSheetsProps> = ({ request, currentCard, onChange }) => {
    const { t } = useTranslation();
    const updateHighlight = useUpdateRecord('highlight');
    const openSource = useOpenHighlightSource();
    const setInReview = useSetInReview();

    // A sync can replace the current card while a sheet is open, which must not redirect an edit.
    const highlight = currentCard.id === request.highlight.id ? currentCard : request.highlight;
    const { id, inReview } = highlight;
    const openSheet = (name: CardSheetName): void => onChange({ name, highlight });
    const handleClose = (): void => onChange({ name: null, highlight });
    const getSheetProps = (name: CardSheetName): { isOpen: boolean; onClose: () => void } => ({
        isOpen: request.name === name,
        onClose: handleClose,
    });

    const editActions: MenuAction[] = [
        { icon: PenLine, label: t('review.card.editText'), onPress: () => openSheet('text') },
        {
            icon: StickyNote,
            label: t(highlight.note ? 'review.card.editNote' : 'review.card.addNote'),
            onPress: () => openSheet('note'),
        },
        { icon: Tag, label: t('review.card.editTags'), onPress: () => openSheet('tags') },
        {
            icon: EyeOff,
            label: t('review.card.chooseHiddenWords'),
            onPress: () => openSheet('hiddenWords'),
        },
    ];
    const moreActions: MenuAction[] = [
        {
            icon: BookOpen,
            label: t('review.card.openSource'),
            onPress: () => openSource(highlight),
        },
        { icon: Info, label: t('review.guide.title'), onPress: () => openSheet('gradeGuide') },
        {
            icon: inReview ? CircleMinus : CirclePlus,
            label: t(inReview ? 'review.card.remove' : 'review.schedule.include'),
            isDestructive: inReview,
            onPress: () => setInReview({ highlightIds: [id], inReview: !inReview }),
        },
    ];

    return (
        <>
            <MenuSheet
                {...getSheetProps('editMenu')}
                title={t('review.card.edit')}
                actions={editActions}
            />
            <MenuSheet
                {...getSheetProps('moreMenu')}
                title={highlight.title || t('common.untitled')}
                actions={moreActions}
            />
            <TextEditSheet
                {...getSheetProps('text')}
                isRequired
                title={t('review.card.text')}
                initialText={highlight.text}
                textVariant="quoteSmall"
                maxLength={maxLengths.highlightText}
                onSave={(text) => updateHighlight(id, { text })}
            />
            <TextEditSheet
                {...getSheetProps('note')}
                title={t('review.card.note')}
                initialText={highlight.note}
                placeholder={t('review.card.notePlaceholder')}
                maxLength={maxLengths.note}
                onSave={(note) => updateHighlight(id, { note })}
            />
            <ModalSheet {...getSheetProps('tags')} title={t('tags.title')}>
                <TagPicker
                    tagIds={highlight.tagIds}
                    onChange={(tagIds) => updateHighlight(id, { tagIds })}
                    onDone={handleClose}
                />
            </ModalSheet>
            <HiddenWordsSheet {...getSheetProps('hiddenWords')} highlight={highlight} />
            <ShareHighlightSheet {...getSheetProps('share')} highlight={highlight} />
            <GradeGuideSheet {...getSheetProps('gradeGuide')} />
        </>
    );
};
