import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { FC, PropsWithChildren, ReactNode } from 'react';

import { Icon, type LucideIcon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { useAppTheme } from '@/theme/theme';

interface ScanFrameProps extends PropsWithChildren {
    title: string;
    hint: string;
    hintIcon: LucideIcon;
    trailing?: ReactNode;
    /** Shown at the bottom, in the user's own color scheme. */
    panel?: ReactNode;
}

/** The screen around the camera or the photo. It is dark in both color schemes. */
export const ScanFrame: FC<ScanFrameProps> = ({
    title,
    hint,
    hintIcon,
    trailing,
    panel,
    children,
}) => {
    const { scheme } = useAppTheme();
    const isFocused = useIsFocused();
    return (
        <AppThemeProvider scheme="dark">
            {isFocused && <StatusBar style="light" />}
            <Screen>
                <TopAppBar title={title} leadingAction="close" trailing={trailing} />
                <Row justifyContent="center" gap="s" paddingHorizontal="xl" paddingBottom="m">
                    <Icon icon={hintIcon} size={16} color="onSurfaceVariant" />
                    <Text
                        variant="bodySmall"
                        color="onSurfaceVariant"
                        aria-live="polite"
                        flexShrink={1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {hint}
                    </Text>
                </Row>
                {children}
                <AppThemeProvider scheme={scheme}>{panel}</AppThemeProvider>
            </Screen>
        </AppThemeProvider>
    );
};
