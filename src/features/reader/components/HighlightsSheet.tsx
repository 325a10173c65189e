import Highlighter from 'lucide-react-native/icons/highlighter';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightCard } from '@/components/HighlightCard';
import { ModalSheet } from '@/components/ModalSheet';
import { StatusView } from '@/components/StatusView';
import type { Highlight } from '@/services/api/types';

import { HighlightCaption } from './HighlightCaption';

interface HighlightsSheetProps {
    highlights: Highlight[];
    isOpen: boolean;
    onSelect: (highlightId: string) => void;
    onClose: () => void;
}

export const HighlightsSheet: FC<HighlightsSheetProps> = ({
    highlights,
    onSelect,
    ...sheetProps
}) => {
    const { t } = useTranslation();
    return (
        <ModalSheet {...sheetProps} title={t('reader.toolbar.highlights')}>
            {highlights.map((highlight) => (
                <HighlightCard
                    key={highlight.id}
                    highlight={highlight}
                    caption={<HighlightCaption highlight={highlight} />}
                    onPress={() => onSelect(highlight.id)}
                />
            ))}
            {highlights.length === 0 && (
                <StatusView
                    icon={Highlighter}
                    title={t('reader.highlights.emptyTitle')}
                    message={t('reader.highlights.emptyMessage')}
                />
            )}
        </ModalSheet>
    );
};
