import { Children, type FC, type PropsWithChildren } from 'react';

import { Box } from './Box';
import { SectionLabel } from './SectionLabel';
import { SurfacePanel } from './SurfacePanel';

const DIVIDER_INSET = 58;

/** A titled card of ListRows with dividers between them. */
export const ListSection: FC<PropsWithChildren<{ title?: string }>> = ({ title, children }) => (
    <Box gap="s">
        {title ? (
            <Box paddingHorizontal="xs" paddingTop="s">
                <SectionLabel>{title}</SectionLabel>
            </Box>
        ) : null}
        <SurfacePanel padding="none" overflow="hidden">
            {Children.map(
                children,
                (child) =>
                    child && (
                        <Box>
                            {/* The panel clips the divider above its first row. */}
                            <Box
                                position="absolute"
                                top={-1}
                                left={DIVIDER_INSET}
                                right={0}
                                height={1}
                                backgroundColor="outlineVariant"
                            />
                            {child}
                        </Box>
                    ),
            )}
        </SurfacePanel>
    </Box>
);
