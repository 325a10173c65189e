import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAppTheme } from '@/theme/theme';

import { TileGroup } from './TileGroup';
import { MARGIN_WIDTHS, useReaderPreferences } from '../stores/readerPreferences';

export const MarginPicker: FC = () => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const selectedWidth = useReaderPreferences(({ marginWidth }) => marginWidth);
    return (
        <TileGroup
            label={t('reader.appearance.margins')}
            tileHeight={52}
            tiles={MARGIN_WIDTHS.map((width, level) => ({
                value: width,
                label: String(level),
                fillColor: width === selectedWidth ? colors.surface : colors.surfaceVariant,
                content: <MarginPreview level={level} />,
            }))}
            value={selectedWidth}
            onChange={(marginWidth) => useReaderPreferences.setState({ marginWidth })}
        />
    );
};

const MarginPreview: FC<{ level: number }> = ({ level }) => (
    <Row gap="s">
        <Box
            width={26}
            height={28}
            gap="xs"
            alignItems="center"
            justifyContent="center"
            borderWidth={1}
            borderRadius="extraSmall"
            borderColor="onSurfaceVariant"
        >
            {[0, 1, 2].map((lineIndex) => (
                <Box
                    key={lineIndex}
                    width={18 - 3 * level}
                    height={1.5}
                    backgroundColor="onSurfaceVariant"
                />
            ))}
        </Box>
        <Text variant="labelMedium" maxFontSizeMultiplier={1.4}>
            {level}
        </Text>
    </Row>
);
