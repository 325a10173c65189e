import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Box } from '@/components/Box';
import { SectionLabel } from '@/components/SectionLabel';
import { SourceLine } from '@/components/SourceLine';
import { SurfacePanel } from '@/components/SurfacePanel';
import { TagList } from '@/components/TagList';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { SourcedHighlight } from '@/services/database/highlightRepository';

import { CardActionRow } from './CardActionRow';
import { CardQuote } from './CardQuote';
import type { CardSheetName } from './CardSheets';
import type { RecallPhase } from '../../hooks/useRecall';

const REGULAR_LAYOUT = { padding: 'xxl', gap: 'xl', sourceSize: 'large' } as const;
const COMPACT_LAYOUT = { padding: 'l', gap: 'm', sourceSize: 'small' } as const;

interface ReviewCardViewProps {
    highlight: SourcedHighlight;
    recallPhase: RecallPhase;
    onReveal: () => void;
    onOpenSheet: (name: CardSheetName) => void;
}

/** One highlight, filling the free height. Long content scrolls above the action row. */
export const ReviewCardView: FC<ReviewCardViewProps> = ({
    highlight,
    recallPhase,
    onReveal,
    onOpenSheet,
}) => {
    const { t } = useTranslation();
    const { padding, gap, sourceSize } = useIsNarrowLayout() ? COMPACT_LAYOUT : REGULAR_LAYOUT;
    const isHidden = recallPhase === 'hidden';
    return (
        <SurfacePanel flex={1} padding="none" borderRadius="featured" overflow="hidden">
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={isHidden ? onReveal : undefined}
                    style={{ flexGrow: 1 }}
                >
                    <Box flexGrow={1} padding={padding} paddingBottom="l" gap={gap}>
                        <SourceLine source={highlight} size={sourceSize} />
                        <Box flexGrow={1} justifyContent="center" gap={gap}>
                            <CardQuote highlight={highlight} recallPhase={recallPhase} />
                            {/* A note often paraphrases the hidden words. */}
                            {highlight.note !== '' && (
                                <Box
                                    aria-hidden={isHidden}
                                    opacity={isHidden ? 0 : 1}
                                    paddingLeft="l"
                                    gap="xs"
                                >
                                    <SectionLabel>{t('review.card.note')}</SectionLabel>
                                    <Text variant="annotation" color="onSurfaceVariant">
                                        {highlight.note}
                                    </Text>
                                </Box>
                            )}
                        </Box>
                        <TagList tagIds={highlight.tagIds} />
                    </Box>
                </Pressable>
            </ScrollView>
            <CardActionRow highlight={highlight} onOpenSheet={onOpenSheet} />
        </SurfacePanel>
    );
};
