import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableBox } from '@/components/PressableBox';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatCount } from '@/i18n/formatNumber';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { OrderSheet } from './OrderSheet';
import { HIGHLIGHT_ORDERS, type HighlightOrder } from '../itemDetailRepository';

const ORDER_ICONS = { position: ListOrdered, newest: CalendarArrowDown, favorites: Heart };

interface HighlightsHeadingProps {
    highlightCount: number;
    selectedOrder: HighlightOrder;
    onSelect: (order: HighlightOrder) => void;
}

export const HighlightsHeading: FC<HighlightsHeadingProps> = ({
    highlightCount,
    ...orderProps
}) => {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <Row
            minHeight={MIN_TOUCH_SIZE}
            justifyContent="space-between"
            flexWrap="wrap"
            columnGap="m"
        >
            <Row alignItems="baseline" gap="s">
                <Text variant="titleLarge" role="heading">
                    {t('library.kinds.highlights')}
                </Text>
                <Text variant="bodySmall" color="onSurfaceMuted">
                    {formatCount(highlightCount)}
                </Text>
            </Row>
            {highlightCount > 1 && (
                <PressableBox
                    accessibilityHint={t('library.detail.sortHighlights')}
                    onPress={() => setIsSheetOpen(true)}
                    minHeight={MIN_TOUCH_SIZE}
                    flexDirection="row"
                    alignItems="center"
                    gap="xs"
                >
                    <Text variant="labelMedium" color="onSurfaceVariant">
                        {t(`library.detail.orders.${orderProps.selectedOrder}`)}
                    </Text>
                    <Icon icon={ChevronDown} size={16} color="onSurfaceVariant" />
                </PressableBox>
            )}
            <OrderSheet
                {...orderProps}
                isOpen={isSheetOpen}
                title={t('library.detail.sortHighlights')}
                options={HIGHLIGHT_ORDERS.map((order) => ({
                    order,
                    label: t(`library.detail.orders.${order}`),
                    icon: ORDER_ICONS[order],
                }))}
                onClose={() => setIsSheetOpen(false)}
            />
        </Row>
    );
};
