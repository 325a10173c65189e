import type { FC } from 'react';

import { Box, type BoxProps } from './Box';

/** The look of a card, for components that cannot be a SurfacePanel, such as a PressableBox. */
export const SURFACE_PANEL_PROPS = {
    backgroundColor: 'surface',
    borderColor: 'outlineVariant',
    borderWidth: 1,
    borderRadius: 'container',
    padding: 'l',
} as const;

export const SurfacePanel: FC<BoxProps> = (props) => <Box {...SURFACE_PANEL_PROPS} {...props} />;
