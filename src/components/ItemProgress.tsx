import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPercent } from '@/i18n/formatNumber';
import type { ItemSummary } from '@/services/database/itemRepository';
import { formatRemainingTime } from '@/utils/itemLabels';

import { IconLabel } from './IconLabel';
import { ProgressLine } from './ProgressLine';
import { Row } from './Row';
import { Text } from './Text';

/** The reading progress and offline badge of an item, or its highlight count if it has no content. */
export const ItemProgress: FC<{ item: ItemSummary; barWidth?: number }> = ({
    item,
    barWidth = 64,
}) => {
    const { t } = useTranslation();
    const totalTime = item.progress === 0 && formatRemainingTime(item);
    return (
        <Row columnGap="m" flexWrap="wrap">
            {!item.hasContent && (
                <IconLabel
                    icon={Highlighter}
                    label={t('common.highlightCount', { count: item.highlightCount })}
                />
            )}
            {item.hasContent && !item.isRead && (
                <Row gap="s">
                    <ProgressLine fraction={item.progress} width={barWidth} />
                    <Text variant="labelSmall" color="onSurfaceMuted" maxFontSizeMultiplier={1.6}>
                        {formatPercent(item.progress)}
                        {totalTime && ` · ${totalTime}`}
                    </Text>
                </Row>
            )}
            {item.isRead && <IconLabel icon={Check} label={t('library.row.read')} />}
            {item.isDownloaded && (
                <IconLabel
                    icon={CircleArrowDown}
                    iconColor="success"
                    label={t('library.row.offline')}
                />
            )}
        </Row>
    );
};
