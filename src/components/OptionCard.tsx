import Check from 'lucide-react-native/icons/check';
import type { FC, ReactNode } from 'react';

import { playHaptic } from '@/services/haptics';

import { Box } from './Box';
import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';

interface OptionCardProps {
    title: string;
    detail?: string;
    badge?: string;
    trailing?: ReactNode;
    isSelected: boolean;
    onSelect: () => void;
}

/** One of several exclusive choices, such as a plan or an export format. */
export const OptionCard: FC<OptionCardProps> = ({
    title,
    detail,
    badge,
    trailing,
    isSelected,
    onSelect,
}) => {
    const borderWidth = isSelected ? 2 : 1;
    const handlePress = (): void => {
        playHaptic('selection');
        onSelect();
    };
    return (
        <PressableBox
            role="radio"
            aria-checked={isSelected}
            onPress={handlePress}
            flexDirection="row"
            alignItems="center"
            gap="m"
            backgroundColor="surface"
            borderRadius="control"
            borderWidth={borderWidth}
            borderColor={isSelected ? 'primary' : 'outlineVariant'}
            style={{ padding: 16 - borderWidth }}
        >
            <Box
                width={22}
                height={22}
                borderRadius="round"
                borderWidth={isSelected ? 0 : 1}
                borderColor="outline"
                backgroundColor={isSelected ? 'primary' : 'transparent'}
                alignItems="center"
                justifyContent="center"
            >
                {isSelected && <Icon icon={Check} size={14} color="onPrimary" strokeWidth={2.6} />}
            </Box>
            <Box flex={1}>
                <Row columnGap="s" flexWrap="wrap">
                    <Text variant="labelLarge" flexShrink={1}>
                        {title}
                    </Text>
                    {badge ? (
                        <Box
                            paddingHorizontal="s"
                            paddingVertical="xxs"
                            borderRadius="round"
                            backgroundColor="brand"
                        >
                            <Text variant="labelSmall" color="onBrand">
                                {badge}
                            </Text>
                        </Box>
                    ) : null}
                </Row>
                {detail ? (
                    <Text variant="bodySmall" color="onSurfaceMuted">
                        {detail}
                    </Text>
                ) : null}
            </Box>
            {trailing}
        </PressableBox>
    );
};
