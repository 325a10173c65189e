import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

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
    const actions = options.map(({ order, ...option }) => ({
        ...option,
        trailing: order === selectedOrder && <Icon icon={Check} color="accent" />,
        onPress: () => onSelect(order),
    }));
    return <MenuSheet {...sheetProps} actions={actions} />;
}
