import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/Box';
import { Icon, type LucideIcon } from '@/components/Icon';
import { MenuSheet } from '@/components/MenuSheet';

interface OrderSheetProps<Order> {
    isOpen: boolean;
    title: string;
    options: { order: Order; label: string; icon: LucideIcon }[];
    selectedOrder: Order;
    onSelect: (order: Order) => void;
    onClose: () => void;
}

/** A menu of sort orders, with a check mark on the selected one. */
export function OrderSheet<Order>({
    options,
    selectedOrder,
    onSelect,
    ...sheetProps
}: OrderSheetProps<Order>): ReactElement {
    const { t } = useTranslation();
    const checkMark = (
        <Box role="img" aria-label={t('library.selected')}>
            <Icon icon={Check} color="accent" />
        </Box>
    );
    const actions = options.map(({ order, ...option }) => ({
        ...option,
        trailing: order === selectedOrder && checkMark,
        onPress: () => onSelect(order),
    }));
    return <MenuSheet {...sheetProps} actions={actions} />;
}
