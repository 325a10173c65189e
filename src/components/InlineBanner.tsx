import type { FC, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/theme/theme';

import { Box } from './Box';
import { Icon, type LucideIcon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

// `trailing` moves to its own line if the text would be narrower than this.
const MIN_TEXT_WIDTH = 116;
const ICON_COLUMN_WIDTH = 32;
// Banners are often pinned, so larger text would hide the content below them.
const MAX_FONT_SCALE = 1.4;
const TONE_COLORS = {
    neutral: { background: 'surfaceVariant', title: 'onSurface' },
    accent: { background: 'accentContainer', title: 'accent' },
    error: { background: 'errorContainer', title: 'error' },
} satisfies Record<string, Record<string, ColorName>>;

interface InlineBannerProps {
    icon: LucideIcon;
    title: string;
    detail?: string;
    tone?: keyof typeof TONE_COLORS;
    trailing?: ReactNode;
}

export const InlineBanner: FC<InlineBannerProps> = ({
    icon,
    title,
    detail,
    tone = 'neutral',
    trailing,
}) => {
    const { fontScale } = useWindowDimensions();
    const colors = TONE_COLORS[tone];
    return (
        <Row
            role={tone === 'error' ? 'alert' : 'status'}
            paddingLeft="l"
            paddingRight={trailing ? 's' : 'l'}
            paddingVertical="s"
            flexWrap="wrap"
            justifyContent="flex-end"
            columnGap="m"
            borderRadius="control"
            backgroundColor={colors.background}
        >
            <Row
                flexGrow={1}
                flexShrink={1}
                flexBasis={ICON_COLUMN_WIDTH + MIN_TEXT_WIDTH * fontScale}
                paddingVertical="xs"
                gap="m"
            >
                <Icon icon={icon} color={colors.title} />
                <Box flex={1}>
                    <Text
                        variant="labelMedium"
                        color={colors.title}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {title}
                    </Text>
                    {detail ? (
                        <Text
                            variant="bodySmall"
                            color="onSurfaceVariant"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                        >
                            {detail}
                        </Text>
                    ) : null}
                </Box>
            </Row>
            {trailing}
        </Row>
    );
};
