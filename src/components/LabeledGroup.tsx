import type { FC, PropsWithChildren } from 'react';

import { Box } from './Box';
import { SectionLabel } from './SectionLabel';

/** Content under a label that lines up with the title of a ListSection. */
export const LabeledGroup: FC<PropsWithChildren<{ label: string }>> = ({ label, children }) => (
    <Box gap="s" paddingTop="s">
        <Box paddingHorizontal="xs">
            <SectionLabel>{label}</SectionLabel>
        </Box>
        {children}
    </Box>
);
