import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ItemCover } from '@/components/ItemCover';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { describeSubscription } from '../describeSubscription';
import type { SubscriptionState } from '../subscriptionState';

const ILLUSTRATION_WIDTH = 165;
const COVERS = [
    { title: '', author: '', designIndex: 0, left: 0, top: 26, rotate: '-10deg' },
    { title: 'Meditations', author: 'Aurelius', designIndex: 9, left: 48, top: -4, rotate: '8deg' },
];

export const PaywallHeader: FC<{ state: SubscriptionState }> = ({ state }) => {
    const { t } = useTranslation();
    return (
        <Box
            backgroundColor="featuredSurface"
            paddingHorizontal="xl"
            paddingVertical="xxxl"
            gap="m"
            overflow="hidden"
        >
            <Text variant="overline" color="brand">
                {describeSubscription(state, 'long')}
            </Text>
            <Row alignItems="flex-end" justifyContent="space-between" gap="xxl">
                <Text
                    variant="displayMedium"
                    role="heading"
                    color="onFeatured"
                    maxFontSizeMultiplier={1.4}
                    flexShrink={0}
                >
                    {state.status === 'active'
                        ? t('billing.activeHeadline')
                        : t('billing.headline')}
                </Text>
                <Box width={ILLUSTRATION_WIDTH} height={120}>
                    {COVERS.map(({ designIndex, left, top, rotate, ...source }) => (
                        <Box
                            key={designIndex}
                            position="absolute"
                            style={{ left, top, transform: [{ rotate }] }}
                        >
                            <ItemCover source={source} width={118} designIndex={designIndex} />
                        </Box>
                    ))}
                </Box>
            </Row>
        </Box>
    );
};
