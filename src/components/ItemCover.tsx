import { Image } from 'expo-image';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/platform/AdaptersContext';
import { SHADOWS } from '@/theme/theme';
import tokens from '@/theme/tokens.json';
import { hashText } from '@/utils/hashText';

import { Box } from './Box';
import { CoverLettering } from './CoverLettering';
import { COVER_PATTERNS, CoverPattern } from './CoverPattern';

const MAX_COMPACT_WIDTH = 60;

export interface CoverSource {
    title: string;
    author: string;
    /** A path on the API server. */
    coverUrl?: string | null;
}

interface ItemCoverProps {
    source: CoverSource;
    width: number;
    /** Selects the palette and pattern of an illustration. By default the title does. */
    designIndex?: number;
}

/** The cover image, over a generated cover that shows while it loads or if there is none. */
export const ItemCover: FC<ItemCoverProps> = ({
    source,
    width,
    designIndex = hashText(source.title),
}) => {
    const { apiUrl } = useAdapters();
    const isCompact = width <= MAX_COMPACT_WIDTH;
    const palette = getCyclicElement(tokens.coverPalettes, designIndex);
    const pattern = getCyclicElement(
        COVER_PATTERNS,
        Math.floor(designIndex / tokens.coverPalettes.length),
    );

    return (
        <Box
            aria-hidden
            width={width}
            height={Math.round(width * (isCompact ? 4 / 3 : 1.42))}
            borderRadius={isCompact ? 'extraSmall' : 'small'}
            overflow="hidden"
            style={[SHADOWS.level1, { backgroundColor: palette.fillColor }]}
        >
            <Box position="absolute" bottom={0}>
                <CoverPattern pattern={pattern} palette={palette} width={width} />
            </Box>
            <Box
                position="absolute"
                width="5%"
                height="100%"
                backgroundColor="scrim"
                opacity={0.3}
            />
            <CoverLettering
                title={source.title}
                author={source.author}
                color={palette.textColor}
                coverWidth={width}
                isCompact={isCompact}
            />
            {source.coverUrl ? (
                <Image
                    source={apiUrl + source.coverUrl}
                    recyclingKey={source.coverUrl}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </Box>
    );
};

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
    return elements[index % elements.length] as Element;
}
