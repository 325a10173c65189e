import type { FC, PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { type Theme, useAppTheme } from '@/theme/theme';

interface ScrollBodyProps extends PropsWithChildren {
    gap?: keyof Theme['spacing'];
}

/** The padded, scrolling content of a screen. It stays above the keyboard. */
export const ScrollBody: FC<ScrollBodyProps> = ({ gap = 'm', children }) => {
    const { spacing } = useAppTheme();
    const paddingBottom = useBottomPadding();
    // Android scrolls to the focused field when the ScrollView shrinks, and iOS when it adjusts
    // the insets.
    return (
        <KeyboardAvoidingView
            enabled={Platform.OS === 'android'}
            behavior="padding"
            style={{ flex: 1 }}
        >
            <ScrollView
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    flexGrow: 1,
                    gap: spacing[gap],
                    paddingHorizontal: spacing.xl,
                    paddingTop: spacing.xs,
                    paddingBottom,
                }}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
};
