import List from 'lucide-react-native/icons/list';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ModalSheet';
import { StatusView } from '@/components/StatusView';

import { useLastPageMessage } from '../hooks/usePageMessage';
import type { ReaderChannel } from '../readerChannel';
import { ContentsList } from './ContentsList';
import { SliderField } from './SliderField';

export interface PageSheetProps {
    channel: ReaderChannel;
    /** True for a PDF. */
    hasPages: boolean;
    isOpen: boolean;
    onClose: () => void;
}

export const ContentsSheet: FC<PageSheetProps> = ({ channel, hasPages, ...sheetProps }) => {
    const { t } = useTranslation();
    const { contents = [], sectionCount = 1 } = useLastPageMessage(channel, 'opened') ?? {};
    const { entryIndex = -1, sectionIndex = 0 } =
        useLastPageMessage(channel, 'location')?.location ?? {};
    const hasPageSlider = hasPages && sectionCount > 1;
    const handleSelect = (selectedIndex: number): void => {
        sheetProps.onClose();
        channel.sendMessage({ type: 'showContentsEntry', entryIndex: selectedIndex });
    };

    return (
        <ModalSheet {...sheetProps} title={t('reader.toolbar.contents')}>
            {hasPageSlider && (
                <SliderField
                    label={t('reader.page')}
                    value={sectionIndex + 1}
                    min={1}
                    max={sectionCount}
                    formatValue={(number) => `${number} / ${sectionCount}`}
                    onCommit={(number) =>
                        channel.sendMessage({ type: 'showSection', sectionIndex: number - 1 })
                    }
                />
            )}
            {contents.length > 0 && (
                <ContentsList
                    entries={contents}
                    currentIndex={entryIndex}
                    onSelect={handleSelect}
                />
            )}
            {contents.length === 0 && !hasPageSlider && (
                <StatusView
                    icon={List}
                    tone="neutral"
                    title={t('reader.contents.emptyTitle')}
                    message={t('reader.contents.emptyMessage')}
                />
            )}
        </ModalSheet>
    );
};
