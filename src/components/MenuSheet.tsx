import type { FC } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { ListSection } from './ListSection';
import { ModalSheet } from './ModalSheet';

export interface MenuAction extends Omit<ListRowProps, 'hasChevron'> {
    onPress: () => void;
}

interface MenuSheetProps {
    isOpen: boolean;
    title: string;
    actions: MenuAction[];
    onClose: () => void;
}

/** A sheet of actions. Choosing one closes the sheet. */
export const MenuSheet: FC<MenuSheetProps> = ({ actions, ...sheetProps }) => {
    const handleSelect = (action: MenuAction): void => {
        sheetProps.onClose();
        action.onPress();
    };
    return (
        <ModalSheet {...sheetProps}>
            <ListSection>
                {actions.map((action) => (
                    <ListRow
                        key={action.label}
                        {...action}
                        hasChevron={false}
                        onPress={() => handleSelect(action)}
                    />
                ))}
            </ListSection>
        </ModalSheet>
    );
};
