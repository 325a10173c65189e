import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Box } from './Box';
import { type CoverSource, ItemCover } from './ItemCover';
import { Row } from './Row';
import { Text } from './Text';

interface SourceLineProps {
    source: CoverSource & { locationLabel?: string };
    size?: 'small' | 'large';
    maxTitleLineCount?: number;
    isOnFeatured?: boolean;
}

/** The cover, title, author and location that a highlight comes from. */
export const SourceLine: FC<SourceLineProps> = ({
    source,
    size = 'small',
    maxTitleLineCount = 1,
    isOnFeatured,
}) => {
    const { t } = useTranslation();
    const extraLineCount = useIsLargeText() ? 1 : 0;
    const isLarge = size === 'large';
    const detail = [source.author, source.locationLabel].filter(Boolean).join(' · ');
    return (
        <Row gap="m" flexShrink={1}>
            <ItemCover source={source} width={isLarge ? 40 : 28} />
            <Box flexShrink={1}>
                <Text
                    variant={isLarge ? 'titleMedium' : 'labelMedium'}
                    color={isOnFeatured ? 'onFeatured' : 'onSurface'}
                    numberOfLines={maxTitleLineCount + extraLineCount}
                    maxFontSizeMultiplier={1.5}
                >
                    {source.title || t('common.untitled')}
                </Text>
                {detail ? (
                    <Text
                        variant={isLarge ? 'bodySmall' : 'labelSmall'}
                        color={isOnFeatured ? 'onFeaturedMuted' : 'onSurfaceMuted'}
                        numberOfLines={1 + extraLineCount}
                        maxFontSizeMultiplier={1.5}
                    >
                        {detail}
                    </Text>
                ) : null}
            </Box>
        </Row>
    );
};
