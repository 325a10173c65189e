import type { FC } from 'react';

import { Box, type BoxProps } from './Box';

/** A horizontal Box whose children are centered vertically. */
export const Row: FC<BoxProps> = (props) => (
    <Box flexDirection="row" alignItems="center" {...props} />
);
