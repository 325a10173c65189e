import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Icon, type LucideIcon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PressableBox } from '@/components/PressableBox';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/theme';

const LAYOUT_PROPS = {
    tile: { flex: 1, paddingRight: 's' },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 'm' },
} as const;

interface AddOptionProps {
    layout: keyof typeof LAYOUT_PROPS;
    icon: LucideIcon;
    iconBackground?: ColorName;
    label: string;
    detail: string;
    isDisabled?: boolean;
    onPress: () => void;
}

export const AddOption: FC<AddOptionProps> = ({
    layout,
    icon,
    iconBackground,
    label,
    detail,
    isDisabled,
    onPress,
}) => (
    <PressableBox
        {...SURFACE_PANEL_PROPS}
        {...LAYOUT_PROPS[layout]}
        backgroundColor="background"
        gap="m"
        disabled={isDisabled}
        onPress={() => onPress()}
    >
        <IconTile icon={icon} size={layout === 'tile' ? 40 : 32} backgroundColor={iconBackground} />
        <Box flexGrow={1} flexShrink={1} gap="xxs">
            <Text variant="labelLarge">{label}</Text>
            <Text variant="bodySmall" color="onSurfaceMuted">
                {detail}
            </Text>
        </Box>
        {layout === 'row' && <Icon icon={ChevronRight} size={18} color="onSurfaceMuted" />}
    </PressableBox>
);
