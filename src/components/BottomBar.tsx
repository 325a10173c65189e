import { BlurView } from 'expo-blur';
import type { FC, PropsWithChildren } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BOTTOM_BAR_HEIGHT, useAppTheme } from '@/theme/theme';

import { Box } from './Box';
import { Row } from './Row';

interface BottomBarProps extends PropsWithChildren {
    role: 'tablist' | 'toolbar';
    /** Replaces the theme's background color. */
    fillColor?: string;
}

/** A translucent bar of BottomBarButtons over the bottom of a screen. It is opaque on Android. */
export const BottomBar: FC<BottomBarProps> = ({ role, fillColor, children }) => {
    const { scheme, colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const hasBlur = Platform.OS !== 'android';
    return (
        <Box
            position="absolute"
            left={0}
            right={0}
            bottom={0}
            borderTopWidth={1}
            borderColor="outlineVariant"
            style={{ paddingBottom: bottom }}
        >
            {hasBlur && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
            <Box
                opacity={hasBlur ? 0.94 : 1}
                style={[
                    StyleSheet.absoluteFill,
                    { backgroundColor: fillColor ?? colors.background },
                ]}
            />
            <Row role={role} height={BOTTOM_BAR_HEIGHT} paddingHorizontal="s" alignItems="stretch">
                {children}
            </Row>
        </Box>
    );
};
