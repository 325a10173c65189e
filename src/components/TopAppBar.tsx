import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface TopAppBarProps {
    title?: string;
    /** Replaces the title. */
    center?: ReactNode;
    trailing?: ReactNode;
    leadingAction?: 'back' | 'close';
    /** Replaces the default action, which is to go back. */
    onLeadingPress?: () => void;
}

/** The header of a stack screen. */
export const TopAppBar: FC<TopAppBarProps> = ({
    title,
    center,
    trailing,
    leadingAction = 'back',
    onLeadingPress,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Row minHeight={60} paddingHorizontal="l" gap="s">
            <Row flex={1} minWidth={MIN_TOUCH_SIZE}>
                <IconButton
                    icon={leadingAction === 'back' ? ChevronLeft : X}
                    label={t(`common.${leadingAction}`)}
                    backgroundColor="surfaceVariant"
                    onPress={onLeadingPress ?? (() => navigation.goBack())}
                />
            </Row>
            <Box flexShrink={1}>
                {center}
                {title !== undefined && (
                    <Text
                        variant="labelLarge"
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </Text>
                )}
            </Box>
            <Row flex={1} minWidth={MIN_TOUCH_SIZE} justifyContent="flex-end">
                {trailing}
            </Row>
        </Row>
    );
};
