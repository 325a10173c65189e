import type { FC } from 'react';
import { Text } from 'react-native';

import { useAppTheme } from '@/theme/theme';

import { splitAtMatches, trimToFirstMatch } from '../matchSegments';

// Results show a few lines, so the segments after these are never visible.
const MAX_SEGMENT_COUNT = 80;

/** Inline content for a Text: `text` from near its first match, with each of `terms` marked. */
export const MarkedText: FC<{ text: string; terms: string[] }> = ({ text, terms }) => {
    const { colors } = useAppTheme();
    const markStyle = { backgroundColor: colors.highlightYellow, color: colors.onSurface };
    const segments = trimToFirstMatch(splitAtMatches(text.replace(/\s+/g, ' '), terms));
    return segments.slice(0, MAX_SEGMENT_COUNT).map((segment, index) =>
        segment.isMatch ? (
            <Text key={index} style={markStyle}>
                {segment.text}
            </Text>
        ) : (
            segment.text
        ),
    );
};
