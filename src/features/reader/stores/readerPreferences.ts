import AsyncStorage from '@react-native-async-storage/async-storage';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { HighlightColor } from '@/services/api/types';
import type tokens from '@/theme/tokens.json';
import type { PageAppearance } from '@reader/protocol/hostMessages';

export const FONT_SIZE_RANGE = { min: 14, max: 28 };
export const MARGIN_WIDTHS = [16, 28, 40, 52];
const BASE_FONT_SIZE = 18;

export type ReaderThemeName = keyof typeof tokens.readerThemes;

interface ReaderPreferences {
    /** Null follows the system's text size. */
    fontSize: number | null;
    marginWidth: number;
    typeface: PageAppearance['typeface'];
    /** The reader's theme for each color scheme of the app. */
    themeNames: Record<'light' | 'dark', ReaderThemeName>;
    highlightColor: HighlightColor;
    speechRate: number;
}

/** These belong to the device, because a phone and a laptop need different values. */
export const useReaderPreferences = create<ReaderPreferences>()(
    persist(
        (): ReaderPreferences => ({
            fontSize: null,
            marginWidth: 28,
            typeface: 'serif',
            themeNames: { light: 'cream', dark: 'dark' },
            highlightColor: 'yellow',
            speechRate: 1,
        }),
        { name: 'readerPreferences', storage: createJSONStorage(() => AsyncStorage) },
    ),
);

export function useFontSize(): number {
    const scaledSize = Math.round(BASE_FONT_SIZE * useWindowDimensions().fontScale);
    const fontSize = useReaderPreferences((preferences) => preferences.fontSize);
    return fontSize ?? Math.min(FONT_SIZE_RANGE.max, scaledSize);
}
