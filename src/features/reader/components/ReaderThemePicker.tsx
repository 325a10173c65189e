import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { ColorScheme } from '@/theme/theme';
import tokens from '@/theme/tokens.json';

import { TileGroup } from './TileGroup';
import { type ReaderThemeName, useReaderPreferences } from '../stores/readerPreferences';

const THEME_NAMES = Object.keys(tokens.readerThemes) as ReaderThemeName[];

/** Chooses the reader theme that applies while the app uses `appScheme`. */
export const ReaderThemePicker: FC<{ appScheme: ColorScheme }> = ({ appScheme }) => {
    const { t } = useTranslation();
    const themeNames = useReaderPreferences((preferences) => preferences.themeNames);
    const tiles = THEME_NAMES.map((name) => {
        const { background, onSurface: color } = tokens.readerThemes[name];
        const label = t(`reader.appearance.themes.${name}`);
        const content = (
            <>
                <Text variant="titleLarge" allowFontScaling={false} style={{ color }}>
                    {t('reader.appearance.sampleLetters')}
                </Text>
                <Text variant="labelSmall" maxFontSizeMultiplier={1.4} style={{ color }}>
                    {label}
                </Text>
            </>
        );
        return { value: name, label, fillColor: background, content };
    });

    return (
        <TileGroup
            label={t('reader.appearance.theme')}
            tileHeight={76}
            tiles={tiles}
            value={themeNames[appScheme]}
            onChange={(name) =>
                useReaderPreferences.setState({ themeNames: { ...themeNames, [appScheme]: name } })
            }
        />
    );
};
