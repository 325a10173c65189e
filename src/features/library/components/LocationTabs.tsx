import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatCount } from '@/i18n/formatNumber';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, useAppTheme } from '@/theme/theme';

import { LIBRARY_TABS, type LibraryTab } from '../libraryRepository';

interface LocationTabsProps {
    selectedTab: LibraryTab;
    /** The number of items in `selectedTab`. */
    itemCount: number | undefined;
    onSelect: (tab: LibraryTab) => void;
}

export const LocationTabs: FC<LocationTabsProps> = ({ selectedTab, itemCount, onSelect }) => {
    const { t } = useTranslation();
    const { colors, spacing } = useAppTheme();
    const tabPadding = useIsNarrowLayout() ? 6 : spacing.m;
    const handlePress = (tab: LibraryTab): void => {
        playHaptic('selection');
        onSelect(tab);
    };

    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <Row role="tablist" style={{ paddingLeft: spacing.xl - tabPadding }}>
                {LIBRARY_TABS.map((tab) => {
                    const isSelected = tab === selectedTab;
                    return (
                        <PressableBox
                            key={tab}
                            role="tab"
                            aria-selected={isSelected}
                            onPress={() => handlePress(tab)}
                            flexDirection="row"
                            alignItems="center"
                            minHeight={MIN_TOUCH_SIZE}
                            style={{ gap: 6, paddingHorizontal: tabPadding }}
                        >
                            <Text
                                variant={isSelected ? 'labelLarge' : 'listLabel'}
                                color={isSelected ? 'onSurface' : 'onSurfaceMuted'}
                                maxFontSizeMultiplier={1.3}
                            >
                                {t(`library.tabs.${tab}`)}
                            </Text>
                            {isSelected && itemCount ? (
                                <Text
                                    variant="labelSmall"
                                    color="onSurfaceMuted"
                                    maxFontSizeMultiplier={1.3}
                                >
                                    {formatCount(itemCount)}
                                </Text>
                            ) : null}
                            {isSelected && (
                                <Animated.View
                                    entering={FadeIn.duration(180)}
                                    style={{
                                        position: 'absolute',
                                        left: tabPadding,
                                        right: tabPadding,
                                        bottom: 0,
                                        height: 2,
                                        backgroundColor: colors.primary,
                                    }}
                                />
                            )}
                        </PressableBox>
                    );
                })}
            </Row>
        </ScrollView>
    );
};
