import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { FONTS } from '@/theme/typography';

import { MarkedText } from './MarkedText';

interface SourceCaptionProps {
    source: { title: string; author: string };
    terms?: string[];
}

export const SourceCaption: FC<SourceCaptionProps> = ({
    source: { title, author },
    terms = [],
}) => {
    const { t } = useTranslation();
    const lineCount = useIsLargeText() ? 2 : 1;
    return (
        <Text
            variant="labelSmall"
            color="onSurfaceMuted"
            fontFamily={FONTS.sans}
            numberOfLines={lineCount}
        >
            <Text variant="labelSmall" color="onSurfaceVariant" fontFamily={FONTS.sansSemiBold}>
                <MarkedText text={author} terms={terms} />
            </Text>
            {author ? ' · ' : null}
            <MarkedText text={title || t('common.untitled')} terms={terms} />
        </Text>
    );
};
