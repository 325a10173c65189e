import Heart from 'lucide-react-native/icons/heart';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ItemSummary } from '@/services/database/itemRepository';
import { getItemSource, getItemTitle, isLinkOnly } from '@/utils/itemLabels';

import { Box } from './Box';
import { FetchingLabel } from './FetchingLabel';
import { Icon } from './Icon';
import { IconLabel } from './IconLabel';
import { ItemProgress } from './ItemProgress';
import { ItemThumbnail } from './ItemThumbnail';
import { ITEM_TYPE_ICONS } from './itemTypeIcons';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';

const DIVIDER_INSET = 82;
const TRAILING_WIDTH = 60;

interface ItemRowProps extends Pick<
    AccessibilityProps,
    'accessibilityActions' | 'onAccessibilityAction'
> {
    item: ItemSummary;
    onPress: () => void;
    onLongPress?: () => void;
    /** Inline content that replaces the title, such as the title with its matches marked. */
    formattedTitle?: ReactNode;
    /** Content below the progress line, such as a matching passage. */
    footer?: ReactNode;
    /** An IconButton at the end of the row. */
    trailing?: ReactNode;
}

/** One item in a list. It spans the screen and has its own horizontal padding. */
export const ItemRow: FC<ItemRowProps> = ({
    item,
    formattedTitle,
    footer,
    trailing,
    ...pressableProps
}) => {
    const { t } = useTranslation();
    const isNarrow = useIsNarrowLayout();
    const isLargeText = useIsLargeText();
    const titleLineCount = isNarrow ? 2 : 1;
    return (
        <Box justifyContent="center">
            <PressableBox
                feedback="fill"
                flexDirection="row"
                alignItems="center"
                minHeight={84}
                paddingVertical="s"
                paddingLeft="xl"
                style={{ gap: 14, paddingRight: trailing ? TRAILING_WIDTH : 20 }}
                {...pressableProps}
            >
                <ItemThumbnail item={item} />
                <Box flex={1} gap="xxs">
                    <Row gap="s">
                        <Text
                            variant="titleMedium"
                            color={item.status === 'fetching' ? 'onSurfaceVariant' : 'onSurface'}
                            numberOfLines={isLargeText ? titleLineCount + 1 : titleLineCount}
                            flexShrink={1}
                        >
                            {formattedTitle ?? getItemTitle(item)}
                        </Text>
                        {item.isFavorite && <Icon icon={Heart} size={12} color="accent" isFilled />}
                    </Row>
                    {item.status === 'fetching' && <FetchingLabel />}
                    {item.status === 'failed' && (
                        <Text variant="labelMedium" color="error">
                            {t(isLinkOnly(item) ? 'library.row.linkOnly' : 'library.row.failed')}
                        </Text>
                    )}
                    {item.status === 'ready' && (
                        <Box gap="xs">
                            <IconLabel
                                variant="bodySmall"
                                icon={ITEM_TYPE_ICONS[item.type]}
                                label={getItemSource(item)}
                            />
                            <ItemProgress item={item} barWidth={isNarrow ? 24 : 64} />
                        </Box>
                    )}
                    {footer}
                </Box>
            </PressableBox>
            {trailing ? (
                <Box position="absolute" right={12}>
                    {trailing}
                </Box>
            ) : null}
            <Box
                position="absolute"
                left={DIVIDER_INSET}
                right={0}
                bottom={0}
                height={1}
                backgroundColor="outlineVariant"
            />
        </Box>
    );
};
