import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ColorPicker } from '@/components/ColorPicker';
import { Icon } from '@/components/Icon';
import { NotePanel } from '@/components/NotePanel';
import { PressableBox } from '@/components/PressableBox';
import { QuoteBlock } from '@/components/QuoteBlock';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { SourceLine } from '@/components/SourceLine';
import { TagEditor } from '@/components/TagEditor';
import { TextEditSheet } from '@/components/TextEditSheet';
import { HighlightSchedulePanel } from '@/features/review/components/HighlightSchedulePanel';
import { CleanupPanel } from '@/features/search/components/CleanupPanel';
import { TagSuggestions } from '@/features/search/components/TagSuggestions';
import { useOpenHighlightSource } from '@/hooks/useOpenHighlightSource';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import maxLengths from '@/services/api/maxLengths.json';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

export const HighlightEditor: FC<{ highlight: SourcedHighlight }> = ({ highlight }) => {
    const { t } = useTranslation();
    const openSource = useOpenHighlightSource();
    const updateHighlight = useUpdateRecord('highlight');
    const [isEditingText, setIsEditingText] = useState(false);
    const { id } = highlight;

    return (
        <ScrollBody gap="l">
            <PressableBox
                onPress={() => openSource(highlight)}
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                gap="m"
            >
                <SourceLine source={highlight} size="large" />
                <Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />
            </PressableBox>
            <Box gap="xs">
                <QuoteBlock highlight={highlight} variant="quoteMedium" />
                <Row justifyContent="space-between" flexWrap="wrap" paddingLeft="s">
                    <ColorPicker
                        value={highlight.color}
                        onChange={(color) => updateHighlight(id, { color })}
                    />
                    <ChoiceChip
                        icon={Pencil}
                        label={t('highlights.editText')}
                        onPress={() => setIsEditingText(true)}
                    />
                </Row>
            </Box>
            <CleanupPanel highlight={highlight} />
            <NotePanel
                title={t('highlights.note')}
                text={highlight.note}
                placeholder={t('highlights.notePlaceholder')}
                onSave={(note) => updateHighlight(id, { note })}
            />
            <Box gap="s" marginVertical="xs">
                <SectionLabel>{t('tags.title')}</SectionLabel>
                <TagEditor
                    tagIds={highlight.tagIds}
                    onChange={(tagIds) => updateHighlight(id, { tagIds })}
                />
                <TagSuggestions highlight={highlight} />
            </Box>
            <HighlightSchedulePanel highlight={highlight} />
            <TextEditSheet
                isOpen={isEditingText}
                isRequired
                title={t('highlights.text')}
                textVariant="quoteSmall"
                initialText={highlight.text}
                maxLength={maxLengths.highlightText}
                onSave={(text) => updateHighlight(id, { text })}
                onClose={() => setIsEditingText(false)}
            />
        </ScrollBody>
    );
};
