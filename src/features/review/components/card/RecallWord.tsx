import type { FC } from 'react';

import { Box } from '@/components/Box';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ColorName, TextVariant } from '@/theme/theme';

import type { MaskedWord } from '../../recall/maskedText';
import { FadeInView } from '../FadeInView';

const NO_BREAK_SPACE = '\u00a0';

interface RecallWordProps {
    word: MaskedWord;
    variant: TextVariant;
    fill: ColorName;
    isRevealed: boolean;
}

export const RecallWord: FC<RecallWordProps> = ({ word, variant, fill, isRevealed }) => {
    // Text layout may drop an ordinary space at the end of a line.
    const suffix = word.suffix.replaceAll(' ', NO_BREAK_SPACE);
    if (!word.isHidden) {
        return (
            <Text variant={variant} maxWidth="100%">
                {word.prefix + word.text + suffix}
            </Text>
        );
    }
    const wordText = <Text variant={variant}>{word.text}</Text>;
    return (
        <Row maxWidth="100%">
            <Text variant={variant}>{word.prefix}</Text>
            <Box flexShrink={1}>
                <Box
                    position="absolute"
                    top={4}
                    bottom={3}
                    left={-1}
                    right={-1}
                    borderRadius="small"
                    backgroundColor={fill}
                />
                {isRevealed ? (
                    <FadeInView>{wordText}</FadeInView>
                ) : (
                    <Box opacity={0}>{wordText}</Box>
                )}
            </Box>
            <Text variant={variant}>{suffix}</Text>
        </Row>
    );
};
