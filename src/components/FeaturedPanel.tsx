import type { FC } from 'react';

import { SHADOWS } from '@/theme/theme';

import { Box, type BoxProps } from './Box';

/** The one dark panel of a screen. Text on it is `onFeatured`, `onFeaturedMuted` or `brand`. */
export const FeaturedPanel: FC<BoxProps> = (props) => (
    <Box
        backgroundColor="featuredSurface"
        borderRadius="featured"
        padding="xl"
        overflow="hidden"
        style={SHADOWS.level2}
        {...props}
    />
);
