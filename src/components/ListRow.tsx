import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

// `value` and `trailing` move to their own line if the text would be narrower than these widths.
const MIN_LABEL_WIDTH = 56;
const MIN_LABEL_WIDTH_BESIDE_VALUE = 82;
const MIN_SUBTITLE_WIDTH = 108;

export interface ListRowProps {
    icon: LucideIcon;
    label: string;
    subtitle?: string;
    maxSubtitleLineCount?: number;
    value?: string;
    /** A switch, stepper or other control. A row that has one takes no `onPress`. */
    trailing?: ReactNode;
    onPress?: () => void;
    /** By default, a row with `onPress` has a chevron. */
    hasChevron?: boolean;
    isDestructive?: boolean;
    isDisabled?: boolean;
}

export const ListRow: FC<ListRowProps> = ({
    icon,
    label,
    subtitle,
    maxSubtitleLineCount,
    value,
    trailing,
    onPress,
    hasChevron = onPress !== undefined,
    isDestructive,
    isDisabled,
}) => {
    const { fontScale } = useWindowDimensions();
    const minLabelWidth = value ? MIN_LABEL_WIDTH_BESIDE_VALUE : MIN_LABEL_WIDTH;
    const minTextWidth = (subtitle ? MIN_SUBTITLE_WIDTH : minLabelWidth) * fontScale;
    const color = isDestructive ? 'error' : 'onSurface';
    const content = (
        <Row
            minHeight={subtitle ? 60 : 52}
            paddingVertical="xs"
            gap="m"
            opacity={isDisabled ? DISABLED_OPACITY : 1}
            style={{ paddingHorizontal: 14 }}
        >
            <IconTile icon={icon} color={color} />
            <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="s">
                <Box flexGrow={1} flexShrink={1} flexBasis={minTextWidth} paddingVertical="xs">
                    <Text variant="listLabel" color={color}>
                        {label}
                    </Text>
                    {subtitle ? (
                        <Text
                            variant="bodySmall"
                            color="onSurfaceMuted"
                            numberOfLines={maxSubtitleLineCount}
                        >
                            {subtitle}
                        </Text>
                    ) : null}
                </Box>
                {value ? (
                    <Text color="onSurfaceMuted" flexShrink={1}>
                        {value}
                    </Text>
                ) : null}
                {trailing ? <Box paddingVertical={subtitle ? 'xs' : 'none'}>{trailing}</Box> : null}
            </Row>
            {hasChevron && (
                <Box style={{ marginLeft: -6 }}>
                    <Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />
                </Box>
            )}
        </Row>
    );
    if (!onPress) return content;
    return (
        <TouchableRipple role="button" disabled={isDisabled} onPress={() => onPress()}>
            {content}
        </TouchableRipple>
    );
};
