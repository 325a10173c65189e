import type { FC, PropsWithChildren } from 'react';
import { Portal } from 'react-native-paper';

import { Box } from './Box';
import { useOpenSheetStore } from './openSheetStore';

/** Renders each ModalSheet above `children`, and hides them from screen readers meanwhile. */
export const SheetHost: FC<PropsWithChildren> = ({ children }) => {
    const hasOpenSheet = useOpenSheetStore((state) => state.openSheetCount > 0);
    return (
        <Portal.Host>
            {/* Only browsers apply the `aria-modal` of a sheet. */}
            <Box
                flex={1}
                collapsable={false}
                accessibilityElementsHidden={hasOpenSheet}
                importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
            >
                {children}
            </Box>
        </Portal.Host>
    );
};
