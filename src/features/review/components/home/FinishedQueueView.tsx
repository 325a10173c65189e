import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { formatClockTime } from '@/i18n/formatDate';

import { describeRelativeDate } from '../../describeSchedule';
import type { ReviewOverview } from '../../overview';
import { CardStackIllustration } from '../CardStackIllustration';
import { NewHighlightsButton } from '../NewHighlightsButton';

/** What replaces the daily review panel when today's queue is empty. */
export const FinishedQueueView: FC<{ overview: ReviewOverview }> = ({ overview }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const { reviewTime } = useUser();
    const { dueCardIds, unstartedCardIds, nextDueDate } = overview;
    const reason = getEmptyQueueReason(overview);

    return (
        <Box alignItems="center" paddingTop="xl" paddingBottom="m" gap="m">
            <CardStackIllustration icon={Check} />
            <Box gap="xs">
                <Text
                    variant="headline"
                    role="heading"
                    textAlign="center"
                    maxFontSizeMultiplier={1.4}
                >
                    {t(`review.home.${reason}.title`)}
                </Text>
                <Text color="onSurfaceVariant" textAlign="center">
                    {t(`review.home.${reason}.message`)}
                </Text>
            </Box>
            {nextDueDate && (
                <Row
                    maxWidth="100%"
                    paddingHorizontal="m"
                    paddingVertical="s"
                    gap="s"
                    borderRadius="container"
                    backgroundColor="surfaceVariant"
                >
                    <Icon icon={Clock} size={16} />
                    <Text variant="labelMedium" flexShrink={1}>
                        {t('review.home.nextCard', {
                            date: describeRelativeDate(nextDueDate, today),
                            time: formatClockTime(reviewTime),
                        })}
                    </Text>
                </Row>
            )}
            <Box alignSelf="stretch" gap="s" marginTop="xs">
                <Row flexWrap="wrap" gap="s">
                    {reason === 'quotaMet' && (
                        <Box flexGrow={1}>
                            <ActionButton
                                isCompact
                                label={t('review.home.reviewMore')}
                                icon={Layers}
                                onPress={() =>
                                    navigation.navigate('ReviewSession', {
                                        highlightIds: dueCardIds,
                                    })
                                }
                            />
                        </Box>
                    )}
                    <Box flexGrow={1}>
                        <ActionButton
                            isCompact
                            variant="outlined"
                            label={t('review.practice.title')}
                            icon={Shuffle}
                            onPress={() => navigation.navigate('Practice')}
                        />
                    </Box>
                </Row>
                <NewHighlightsButton highlightIds={unstartedCardIds} />
            </Box>
        </Box>
    );
};

function getEmptyQueueReason(overview: ReviewOverview): 'quotaMet' | 'noneDue' | 'noneInReview' {
    if (overview.dueCardIds.length > 0) return 'quotaMet';
    return overview.nextDueDate ? 'noneDue' : 'noneInReview';
}
