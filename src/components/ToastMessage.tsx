import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { MIN_TOUCH_SIZE, SHADOWS } from '@/theme/theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';
import { type ToastContent, useToastStore } from './toast';

export const ToastMessage: FC<ToastContent> = ({ message, icon, isRaised, onUndo }) => {
    const { t } = useTranslation();
    const handleUndo = (): void => {
        Toast.hide();
        onUndo?.();
    };
    return (
        <Row
            role="status"
            onLayout={(event) =>
                useToastStore.setState({ height: event.nativeEvent.layout.height })
            }
            alignSelf="stretch"
            minHeight={52}
            marginHorizontal="l"
            marginBottom={isRaised ? 'xxl' : 'none'}
            paddingHorizontal="l"
            gap="m"
            borderRadius="control"
            borderWidth={1}
            borderColor="featuredTrack"
            backgroundColor="featuredSurface"
            style={SHADOWS.level3}
        >
            {icon && <Icon icon={icon} size={18} color="onFeatured" />}
            <Text
                color="onFeatured"
                flex={1}
                minWidth={0}
                paddingVertical="m"
                maxFontSizeMultiplier={1.5}
            >
                {message}
            </Text>
            {onUndo && (
                <PressableBox
                    onPress={handleUndo}
                    minHeight={MIN_TOUCH_SIZE}
                    minWidth={MIN_TOUCH_SIZE}
                    alignItems="flex-end"
                    justifyContent="center"
                >
                    <Text variant="labelLarge" color="brand" maxFontSizeMultiplier={1.5}>
                        {t('common.undo')}
                    </Text>
                </PressableBox>
            )}
        </Row>
    );
};
