import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { BOTTOM_BAR_HEIGHT, MIN_TOUCH_SIZE, SHADOWS } from '@/theme/theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Text } from './Text';
import { type ToastContent, useToastStore } from './toast';

const TOAST_CONFIG: ToastConfig = {
    // The library keeps a hidden toast mounted, where screen readers would still reach its button.
    message: ({ props, isVisible }) => isVisible && <ToastMessage {...(props as ToastContent)} />,
};

/** Shows the messages passed to `showToast`, above the tab bar. */
export const ToastHost: FC = () => {
    const { bottom } = useSafeAreaInsets();
    return (
        <Toast
            config={TOAST_CONFIG}
            type="message"
            position="bottom"
            bottomOffset={bottom + BOTTOM_BAR_HEIGHT + 12}
            visibilityTime={4000}
            onHide={() => useToastStore.setState({ height: 0 })}
        />
    );
};

const ToastMessage: FC<ToastContent> = ({ message, icon, isRaised, onUndo }) => {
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
            backgroundColor="featuredSurface"
            style={SHADOWS.level3}
        >
            {icon && <Icon icon={icon} size={18} color="onFeatured" />}
            <Text color="onFeatured" flex={1} paddingVertical="m">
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
                    <Text variant="labelLarge" color="brand">
                        {t('common.undo')}
                    </Text>
                </PressableBox>
            )}
        </Row>
    );
};
