import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ItemCover } from '@/components/ItemCover';
import { Row } from '@/components/Row';
import { SurfacePanel } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';
import { SHADOWS, useAppTheme } from '@/theme/theme';

const COVERS = [
    {
        title: 'Walden',
        author: 'Thoreau',
        designIndex: 0,
        rotate: '-11deg',
        translateY: 20,
        zIndex: 0,
    },
    {
        title: 'Meditations',
        author: 'Aurelius',
        designIndex: 9,
        rotate: '0deg',
        translateY: 0,
        zIndex: 1,
    },
    {
        title: 'Moral Letters to Lucilius',
        author: 'Seneca',
        designIndex: 27,
        rotate: '11deg',
        translateY: 20,
        zIndex: 0,
    },
];

export const SignInIllustration: FC = () => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Box aria-hidden alignItems="center">
            <Row>
                {COVERS.map(({ designIndex, rotate, translateY, zIndex, ...source }) => (
                    <Box
                        key={source.title}
                        style={{
                            zIndex,
                            marginHorizontal: -4,
                            transform: [{ translateY }, { rotate }],
                        }}
                    >
                        <ItemCover source={source} width={102} designIndex={designIndex} />
                    </Box>
                ))}
            </Row>
            <SurfacePanel
                width={280}
                gap="xs"
                style={[SHADOWS.level2, { marginTop: -18, transform: [{ rotate: '-2deg' }] }]}
            >
                <Text variant="quoteSmall" allowFontScaling={false}>
                    {t('auth.sampleQuote.start')}
                    <Text
                        variant="quoteSmall"
                        allowFontScaling={false}
                        style={{ backgroundColor: colors.highlightYellow }}
                    >
                        {t('auth.sampleQuote.highlighted')}
                    </Text>
                    {t('auth.sampleQuote.end')}
                </Text>
                <Text variant="labelSmall" color="onSurfaceMuted" allowFontScaling={false}>
                    {t('auth.sampleQuote.author')}
                </Text>
            </SurfacePanel>
        </Box>
    );
};
