import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { FeaturedPanel } from '@/components/FeaturedPanel';
import { Icon } from '@/components/Icon';
import { ItemCover } from '@/components/ItemCover';
import { PressableBox } from '@/components/PressableBox';
import { ProgressLine } from '@/components/ProgressLine';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useOpenItem } from '@/hooks/useOpenItem';
import { formatPercent } from '@/i18n/formatNumber';
import { SHADOWS } from '@/theme/theme';
import { formatRemainingTime, getItemTitle } from '@/utils/itemLabels';

import { useItemInProgress } from '../hooks/useLibraryQueries';

/** The item that the user was last reading. It renders nothing when none is in progress. */
export const ResumePanel: FC = () => {
    const { t } = useTranslation();
    const item = useItemInProgress();
    const openItem = useOpenItem();
    const isNarrow = useIsNarrowLayout();
    if (!item) return null;

    const coverWidth = isNarrow ? 68 : 96;
    const time = isNarrow ? null : formatRemainingTime(item);
    return (
        <PressableBox onPress={() => openItem(item)} marginTop="xs" marginBottom="s">
            <FeaturedPanel minHeight={140} paddingVertical="l" style={SHADOWS.level1}>
                <Box
                    position="absolute"
                    right={20}
                    bottom={-18}
                    style={{ transform: [{ rotate: '8deg' }] }}
                >
                    <ItemCover source={item} width={coverWidth} />
                </Box>
                <Box flexGrow={1} gap="xs" style={{ marginRight: coverWidth + 12 }}>
                    <Text variant="overline" color="brand" maxFontSizeMultiplier={1.4}>
                        {t('library.continue', { context: item.type })}
                    </Text>
                    <Text
                        variant="titleLarge"
                        color="onFeatured"
                        numberOfLines={2}
                        flexGrow={1}
                        maxFontSizeMultiplier={1.4}
                    >
                        {getItemTitle(item)}
                    </Text>
                    <Row gap="s" marginTop="xs" marginRight="s">
                        <Box
                            width={28}
                            height={28}
                            borderRadius="round"
                            backgroundColor="brand"
                            alignItems="center"
                            justifyContent="center"
                        >
                            <Icon icon={ArrowRight} size={16} color="onBrand" strokeWidth={2.2} />
                        </Box>
                        <Box flex={1} minWidth={24} maxWidth={64}>
                            <ProgressLine fraction={item.progress} isOnFeatured />
                        </Box>
                        <Text
                            variant="labelSmall"
                            color="onFeaturedMuted"
                            flexShrink={1}
                            maxFontSizeMultiplier={1.4}
                        >
                            {formatPercent(item.progress)}
                            {time && ` · ${t('library.timeLeft', { time })}`}
                        </Text>
                    </Row>
                </Box>
            </FeaturedPanel>
        </PressableBox>
    );
};
