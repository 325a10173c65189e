import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type FC, type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { SHADOWS, useAppTheme } from '@/theme/theme';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { registerOpenSheet } from './openSheetStore';
import { Row } from './Row';
import { SheetContext } from './SheetContext';
import { Text } from './Text';
import { hideToast } from './toast';

const OPEN_ANIMATION = { duration: 280 };
export const CLOSE_DURATION_MS = 220;
// Above the 10 points at which iOS starts to scroll a picker or a multiline field in the sheet.
const DRAG_ACTIVATION_DISTANCE = 14;

export interface SheetSurfaceProps extends PropsWithChildren {
    isOpen: boolean;
    title: string;
    /** Called for the close button, the scrim, a downward drag and Android's back button. */
    onClose: () => void;
    hasScrim?: boolean;
}

/** The scrim, sliding surface and header of a ModalSheet. */
export const SheetSurface: FC<SheetSurfaceProps> = ({
    isOpen,
    title,
    onClose,
    hasScrim = true,
    children,
}) => {
    const { t } = useTranslation();
    const { colors, borderRadii, spacing } = useAppTheme();
    const insets = useSafeAreaInsets();
    const sheetRef = useRef<BottomSheet>(null);
    const [hasOpened, setHasOpened] = useState(false);
    // The sheet moves this from -1 (closed) to 0 (open).
    const animatedIndex = useSharedValue(-1);
    const scrimStyle = useAnimatedStyle(() => ({
        opacity: hasScrim ? animatedIndex.get() + 1 : 0,
    }));

    useBackButton(isOpen, onClose);
    useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen]);
    useEffect(() => {
        // The keyboard of a field on the screen would cover an opening sheet.
        Keyboard.dismiss();
        if (isOpen) {
            hideToast();
            sheetRef.current?.expand();
        } else {
            sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
        }
    }, [isOpen]);

    return (
        <Box
            role="dialog"
            aria-label={title}
            aria-modal
            aria-hidden={!isOpen}
            onAccessibilityEscape={onClose}
            style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
        >
            <Animated.View
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
            />
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => onClose()}
            />
            <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole="none"
                accessibilityLabel={null}
                animatedIndex={animatedIndex}
                animationConfigs={OPEN_ANIMATION}
                topInset={insets.top + spacing.l}
                enablePanDownToClose
                overDragResistanceFactor={0}
                activeOffsetY={[-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]}
                keyboardBlurBehavior="restore"
                onChange={() => setHasOpened(true)}
                onClose={() => isOpen && onClose()}
                handleComponent={SheetHandle}
                backgroundComponent={null}
                style={[
                    SHADOWS.level3,
                    {
                        backgroundColor: colors.surface,
                        // In dark mode the shadow does not separate the sheet from the screen.
                        borderTopWidth: StyleSheet.hairlineWidth,
                        borderColor: colors.surfaceRaised,
                        borderTopLeftRadius: borderRadii.sheet,
                        borderTopRightRadius: borderRadii.sheet,
                    },
                ]}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <Box
                        paddingHorizontal="xl"
                        gap="m"
                        style={{ paddingBottom: insets.bottom + spacing.xl }}
                    >
                        <Row gap="m">
                            <Text
                                variant="titleLarge"
                                role="heading"
                                flex={1}
                                numberOfLines={3}
                                maxFontSizeMultiplier={1.7}
                            >
                                {title}
                            </Text>
                            <IconButton
                                icon={X}
                                label={t('common.close')}
                                backgroundColor="surfaceVariant"
                                onPress={onClose}
                            />
                        </Row>
                        <SheetContext value={hasOpened ? 'open' : 'opening'}>
                            {children}
                        </SheetContext>
                    </Box>
                </BottomSheetScrollView>
            </BottomSheet>
        </Box>
    );
};

const SheetHandle: FC = () => (
    <Box paddingVertical="s" alignItems="center">
        <Box width={40} height={4} borderRadius="round" backgroundColor="chartMuted" />
    </Box>
);
