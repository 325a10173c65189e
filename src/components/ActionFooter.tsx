import type { FC, PropsWithChildren } from 'react';

import { useBottomPadding } from '@/hooks/useBottomPadding';

import { Box } from './Box';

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
