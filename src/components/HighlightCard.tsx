import type { FC, ReactNode } from 'react';

import { Box } from './Box';
import { PressableBox } from './PressableBox';
import { QuoteBlock, type QuoteBlockProps } from './QuoteBlock';
import { SurfacePanel } from './SurfacePanel';

interface HighlightCardProps extends QuoteBlockProps {
    onPress: () => void;
    /** Text below the quote that is part of the pressable area, such as a source or due date. */
    caption?: ReactNode;
    /** A row below the pressable area, for content with buttons of its own. */
    footer?: ReactNode;
}

export const HighlightCard: FC<HighlightCardProps> = ({
    onPress,
    caption,
    footer,
    ...quoteProps
}) => (
    <SurfacePanel padding="none" overflow="hidden">
        <PressableBox
            feedback="fill"
            onPress={onPress}
            padding="l"
            paddingBottom={footer ? 'xs' : 'l'}
            gap="s"
        >
            <QuoteBlock maxLineCount={8} {...quoteProps} />
            {caption ? <Box paddingLeft="l">{caption}</Box> : null}
        </PressableBox>
        {footer ? (
            <Box paddingLeft="l" paddingRight="xs" paddingBottom="s">
                {footer}
            </Box>
        ) : null}
    </SurfacePanel>
);
