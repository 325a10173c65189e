import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { FC } from 'react';

import { Box } from '@/components/Box';
import { HighlightCard } from '@/components/HighlightCard';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { DueLabel } from '@/features/review/components/DueLabel';
import { formatShortDate } from '@/i18n/formatDate';
import type { Highlight } from '@/services/api/types';

export const ItemHighlightCard: FC<{ highlight: Highlight }> = ({ highlight }) => {
    const navigation = useNavigation();
    const caption = (
        <Box gap="s">
            {highlight.note ? (
                <Text variant="annotation" color="onSurfaceVariant" numberOfLines={3}>
                    {highlight.note}
                </Text>
            ) : null}
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="m">
                <Row gap="s" flexShrink={1}>
                    <Text
                        variant="labelSmall"
                        color="onSurfaceMuted"
                        numberOfLines={1}
                        flexShrink={1}
                    >
                        {highlight.locationLabel || formatShortDate(new Date(highlight.createdAt))}
                    </Text>
                    {highlight.isFavorite && (
                        <Icon icon={Heart} size={12} color="accent" isFilled />
                    )}
                </Row>
                <DueLabel highlight={highlight} />
            </Row>
        </Box>
    );

    return (
        <Box paddingHorizontal="xl" paddingBottom="s">
            <HighlightCard
                highlight={highlight}
                caption={caption}
                onPress={() =>
                    navigation.navigate('HighlightDetail', { highlightId: highlight.id })
                }
            />
        </Box>
    );
};
