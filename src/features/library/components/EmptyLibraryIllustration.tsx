import type { FC } from 'react';
import Svg, { ClipPath, Circle, Defs, G, Path, Rect } from 'react-native-svg';

import { Box } from '@/components/Box';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useAppTheme } from '@/theme/theme';
import tokens from '@/theme/tokens.json';

const [LEFT_PALETTE, RIGHT_PALETTE] = tokens.coverPalettes;
const TEXT_LINES = [
    { y: 34, width: 80 },
    { y: 52, width: 68 },
    { y: 98, width: 80 },
    { y: 116, width: 72 },
    { y: 134, width: 42 },
];

/** A highlighted page between two books. */
export const EmptyLibraryIllustration: FC = () => {
    const { colors } = useAppTheme();
    const height = useIsNarrowLayout() ? 132 : 196;
    return (
        <Box aria-hidden width="100%" maxWidth={300} height={height}>
            <Svg width="100%" height="100%" viewBox="0 0 300 196">
                <Defs>
                    <ClipPath id="book">
                        <Rect width={104} height={148} rx={7} />
                    </ClipPath>
                </Defs>
                <G transform="translate(2 44) rotate(-12)">
                    <G clipPath="url(#book)">
                        <Rect width={104} height={148} fill={LEFT_PALETTE?.fillColor} />
                        <Circle cx={54} cy={148} r={44} fill={LEFT_PALETTE?.patternColor} />
                        <Circle cx={54} cy={148} r={22} fill={LEFT_PALETTE?.textColor} />
                        <Rect width={5} height={148} fill={colors.scrim} opacity={0.4} />
                    </G>
                </G>
                <G transform="translate(196 22) rotate(12)">
                    <G clipPath="url(#book)">
                        <Rect width={104} height={148} fill={RIGHT_PALETTE?.fillColor} />
                        <Path
                            d="M44 148v-36a10 10 0 0 1 20 0v36Z"
                            fill={RIGHT_PALETTE?.textColor}
                        />
                        <Path
                            d="M72 148v-28a10 10 0 0 1 20 0v28Z"
                            fill={RIGHT_PALETTE?.patternColor}
                        />
                    </G>
                </G>
                <Rect
                    x={84}
                    y={4}
                    width={132}
                    height={180}
                    rx={10}
                    fill={colors.surfaceRaised}
                    stroke={colors.outlineVariant}
                />
                <Rect x={106} y={4} width={1.5} height={180} fill={colors.accent} />
                {TEXT_LINES.map((line) => (
                    <Rect
                        key={line.y}
                        {...line}
                        x={120}
                        height={6}
                        rx={3}
                        fill={colors.chartMuted}
                    />
                ))}
                <Path d="M100 69 205 65 207 87 98 92Z" fill={colors.brand} />
                <Rect x={120} y={75} width={74} height={6} rx={3} fill={colors.onBrand} />
            </Svg>
        </Box>
    );
};
