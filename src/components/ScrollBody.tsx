import type { FC, PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { type Theme, useAppTheme } from '@/theme/theme';

interface ScrollBodyProps extends PropsWithChildren {
    gap?: keyof Theme['spacing'];
}

/** The padded, scrolling content of a screen. It stays above the keyboard. */
export const ScrollBody: FC<ScrollBodyProps> = ({ gap = 'm', children }) => {
    const { spacing } = useAppTheme();
    const paddingBottom = useBottomPadding();
    return (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <ScrollView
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
