import type { FC, PropsWithChildren } from 'react';

import { Box } from '@/components/Box';
import { useBottomPadding } from '@/hooks/useBottomPadding';

/** Keeps the buttons of a screen visible below its scrolling content. */
export const ActionFooter: FC<PropsWithChildren> = ({ children }) => (
    <Box
        gap="s"
        paddingHorizontal="xl"
        paddingTop="m"
        borderTopWidth={1}
        borderColor="outlineVariant"
        style={{ paddingBottom: useBottomPadding() }}
    >
        {children}
    </Box>
);
