import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { FeaturedQuote } from '@/components/FeaturedQuote';
import { SourceLine } from '@/components/SourceLine';
import type { SourcedHighlight } from '@/services/database/highlightRepository';
import { truncateText } from '@/utils/truncateText';

import { ShareSheet } from './ShareSheet';

const MAX_IMAGE_TEXT_LENGTH = 600;

interface ShareHighlightSheetProps {
    highlight: SourcedHighlight;
    isOpen: boolean;
    onClose: () => void;
}

export const ShareHighlightSheet: FC<ShareHighlightSheetProps> = ({ highlight, ...sheetProps }) => {
    const { t } = useTranslation();
    return (
        <ShareSheet
            {...sheetProps}
            title={t('sharing.highlightTitle')}
            text={formatQuotation(highlight)}
        >
            <FeaturedQuote
                overline={t('sharing.highlightOverline')}
                text={truncateText(highlight.text, MAX_IMAGE_TEXT_LENGTH)}
            />
            <SourceLine source={highlight} isOnFeatured />
        </ShareSheet>
    );
};

function formatQuotation({ text, author, title }: SourcedHighlight): string {
    const source = [author, title].filter(Boolean).join(', ');
    return source ? `“${text}”\n\n— ${source}` : `“${text}”`;
}
