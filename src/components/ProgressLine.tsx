import type { FC } from 'react';
import { ProgressBar } from 'react-native-paper';

import { useAppTheme } from '@/theme/theme';

import { Box } from './Box';

interface ProgressLineProps {
    /** From 0 to 1. */
    fraction: number;
    /** By default the line fills the width of its parent. */
    width?: number;
    isOnFeatured?: boolean;
}

/** A thin progress bar. Screen readers skip it, so the value must also appear as text. */
export const ProgressLine: FC<ProgressLineProps> = ({ fraction, width, isOnFeatured }) => {
    const { colors } = useAppTheme();
    return (
        <Box aria-hidden width={width} height={4}>
            <ProgressBar
                progress={fraction}
                color={isOnFeatured ? colors.brand : colors.primary}
                style={{
                    borderRadius: 2,
                    backgroundColor: isOnFeatured ? colors.featuredTrack : colors.outlineVariant,
                }}
            />
        </Box>
    );
};
