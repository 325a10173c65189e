import type { FC } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type tokens from '@/theme/tokens.json';

export type CoverPalette = (typeof tokens.coverPalettes)[number];

export const COVER_PATTERNS = ['circles', 'columns', 'diagonal', 'steps'] as const;

interface CoverPatternProps {
    pattern: (typeof COVER_PATTERNS)[number];
    palette: CoverPalette;
    width: number;
}

/** The artwork along the bottom edge of a generated cover. */
export const CoverPattern: FC<CoverPatternProps> = ({ pattern, palette, width }) => {
    const { patternColor, textColor } = palette;
    return (
        <Svg width={width} height={width * 0.56} viewBox="0 0 100 56">
            {pattern === 'circles' && (
                <>
                    <Circle cx={50} cy={58} r={44} fill={patternColor} />
                    <Circle cx={50} cy={58} r={18} fill={textColor} />
                </>
            )}
            {pattern === 'columns' && (
                <>
                    <Rect x={14} y={17} width={21} height={60} rx={10.5} fill={patternColor} />
                    <Rect x={40} y={8} width={21} height={60} rx={10.5} fill={textColor} />
                    <Rect x={66} y={17} width={21} height={60} rx={10.5} fill={patternColor} />
                </>
            )}
            {pattern === 'diagonal' && (
                <>
                    <Path d="M0 56 100 6V56Z" fill={patternColor} />
                    <Circle cx={72} cy={38} r={9} fill={textColor} />
                </>
            )}
            {pattern === 'steps' && (
                <>
                    <Rect x={52} y={14} width={48} height={10} fill={textColor} />
                    <Rect x={32} y={30} width={68} height={10} fill={patternColor} />
                    <Rect x={12} y={46} width={88} height={10} fill={patternColor} />
                </>
            )}
        </Svg>
    );
};
