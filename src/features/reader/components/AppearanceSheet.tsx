import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { type FC, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { ModalSheet } from '@/components/ModalSheet';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatPercent } from '@/i18n/formatNumber';
import { ZOOM_RANGE } from '@reader/protocol/hostMessages';

import type { PageSheetProps } from './ContentsSheet';
import { MarginPicker } from './MarginPicker';
import { ReaderThemePicker } from './ReaderThemePicker';
import { AppSchemeContext } from './ReaderThemeProvider';
import { SliderField } from './SliderField';
import { useLastPageMessage } from '../hooks/usePageMessage';
import { FONT_SIZE_RANGE, useFontSize, useReaderPreferences } from '../stores/readerPreferences';

const TYPEFACES = ['serif', 'sans'] as const;

function setFontSize(fontSize: number): void {
    useReaderPreferences.setState({ fontSize });
}

/** It has no scrim, so that each change shows on the page behind it. */
export const AppearanceSheet: FC<PageSheetProps> = ({ channel, hasPages, ...sheetProps }) => {
    const { t } = useTranslation();
    const zoom = useLastPageMessage(channel, 'zoom')?.zoom ?? ZOOM_RANGE.min;
    const fontSize = useFontSize();
    const selectedTypeface = useReaderPreferences(({ typeface }) => typeface);
    const themePicker = <ReaderThemePicker appScheme={useContext(AppSchemeContext)} />;

    return (
        <ModalSheet {...sheetProps} title={t('reader.toolbar.appearance')} hasScrim={false}>
            {hasPages ? (
                <>
                    <SliderField
                        {...ZOOM_RANGE}
                        label={t('reader.appearance.zoom')}
                        value={zoom}
                        step={0.25}
                        formatValue={formatPercent}
                        onCommit={(value) => channel.sendMessage({ type: 'setZoom', zoom: value })}
                    />
                    {themePicker}
                </>
            ) : (
                <>
                    <SliderField
                        {...FONT_SIZE_RANGE}
                        label={t('reader.appearance.fontSize')}
                        value={fontSize}
                        decreaseIcon={AArrowDown}
                        increaseIcon={AArrowUp}
                        onDrag={setFontSize}
                        onCommit={setFontSize}
                    />
                    <MarginPicker />
                    {themePicker}
                    <Box gap="xs" paddingTop="xs">
                        <SectionLabel>{t('reader.appearance.typeface')}</SectionLabel>
                        <SegmentedControl
                            label={t('reader.appearance.typeface')}
                            options={TYPEFACES.map((value) => ({
                                value,
                                label: t(`reader.appearance.${value}`),
                            }))}
                            value={selectedTypeface}
                            onChange={(typeface) => useReaderPreferences.setState({ typeface })}
                        />
                    </Box>
                </>
            )}
        </ModalSheet>
    );
};
