import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FetchingLabel } from '@/components/FetchingLabel';
import { ItemCover } from '@/components/ItemCover';
import { ItemProgress } from '@/components/ItemProgress';
import { Row } from '@/components/Row';
import { TagEditor } from '@/components/TagEditor';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useUpdateRecord } from '@/hooks/useUpdateRecord';
import type { TextVariant } from '@/theme/theme';
import { getHostName, getItemTitle } from '@/utils/itemLabels';

import type { ItemDetail } from '../itemDetailRepository';

/** The cover, title, author, progress and tags of an item. */
export const ItemOverview: FC<{ item: ItemDetail }> = ({ item }) => {
    const { t } = useTranslation();
    const updateItem = useUpdateRecord('item');
    const isNarrow = useIsNarrowLayout();
    const title = getItemTitle(item);
    const origin = item.fileFormat
        ? t(`library.detail.fileFormats.${item.fileFormat}`)
        : getHostName(item.sourceUrl ?? '');

    return (
        <Box gap="l" marginBottom="xs">
            <Row gap="xl">
                <Box alignSelf="flex-start">
                    <ItemCover source={{ ...item, title }} width={isNarrow ? 80 : 112} />
                </Box>
                <Box flex={1} gap="xs">
                    <Text
                        variant="overline"
                        color="onSurfaceMuted"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                    >
                        {[t(`library.types.${item.type}`), origin].filter(Boolean).join(' · ')}
                    </Text>
                    <Text
                        variant={isNarrow || !item.title ? 'titleLarge' : getTitleVariant(title)}
                        role="heading"
                        numberOfLines={6}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </Text>
                    {item.author ? (
                        <Text
                            color="onSurfaceVariant"
                            numberOfLines={3}
                            maxFontSizeMultiplier={1.6}
                        >
                            {item.author}
                        </Text>
                    ) : null}
                    <Box marginTop="s">
                        {item.status === 'fetching' ? (
                            <FetchingLabel />
                        ) : (
                            <ItemProgress item={item} barWidth={isNarrow ? 56 : 88} />
                        )}
                    </Box>
                </Box>
            </Row>
            <TagEditor
                tagIds={item.tagIds}
                onChange={(tagIds) => updateItem(item.id, { tagIds })}
            />
        </Box>
    );
};

function getTitleVariant({ length }: string): TextVariant {
    if (length <= 8) return 'displayMedium';
    return length <= 32 ? 'headline' : 'titleLarge';
}
