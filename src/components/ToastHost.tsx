import type { FC } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { BOTTOM_BAR_HEIGHT } from '@/theme/theme';

import { type ToastContent, useToastStore } from './toast';
import { ToastMessage } from './ToastMessage';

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
