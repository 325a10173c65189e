import type { FC } from 'react';

import { FONTS } from '@/theme/typography';

import { Box } from './Box';
import { Text } from './Text';

// The average width of a Literata SemiBold character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;

interface CoverLetteringProps {
    title: string;
    author: string;
    color: string;
    coverWidth: number;
    /** Shows only the initial of the title. */
    isCompact: boolean;
}

/** The text on a generated cover, sized from `coverWidth`. */
export const CoverLettering: FC<CoverLetteringProps> = ({
    title,
    author,
    color,
    coverWidth,
    isCompact,
}) => {
    if (isCompact) {
        return (
            <Text
                fontFamily={FONTS.serifSemiBold}
                fontSize={coverWidth * 0.44}
                lineHeight={coverWidth * 0.9}
                textAlign="center"
                allowFontScaling={false}
                style={{ color }}
            >
                {getInitial(title)}
            </Text>
        );
    }
    const longestWordLength = Math.max(...title.split(/\s+/).map((word) => word.length));
    const characterCount = Math.min(Math.max(longestWordLength, title.length / 2.5, 7), 14);
    const fontSize = (coverWidth * 0.8) / (characterCount * CHARACTER_WIDTH_RATIO);
    return (
        <Box
            gap="xs"
            style={{
                paddingTop: coverWidth * 0.12,
                paddingLeft: coverWidth * 0.13,
                paddingRight: coverWidth * 0.06,
            }}
        >
            <Text
                fontFamily={FONTS.serifSemiBold}
                fontSize={fontSize}
                lineHeight={fontSize * 1.25}
                numberOfLines={4}
                allowFontScaling={false}
                style={{ color }}
            >
                {title}
            </Text>
            <Text
                variant="overline"
                fontSize={coverWidth * 0.062}
                lineHeight={coverWidth * 0.1}
                letterSpacing={0.6}
                numberOfLines={1}
                allowFontScaling={false}
                style={{ color }}
            >
                {getSurname(author)}
            </Text>
        </Box>
    );
};

function getInitial(title: string): string {
    return /[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?)\s+/i, ''))?.[0].toUpperCase() ?? '';
}

/** Returns "Austen" for both "Jane Austen" and "Austen, Jane". */
function getSurname(author: string): string {
    return (
        author
            .replace(/[,;].*/, '')
            .trim()
            .split(' ')
            .pop() ?? ''
    );
}
