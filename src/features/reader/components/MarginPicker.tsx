import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '@/theme/theme';

import { MarginPreview } from './MarginPreview';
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
