import type { FC } from 'react';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { Text } from '@/components/Text';
import type { ContentsEntry } from '@reader/protocol/pageMessages';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 3;

interface ContentsListProps {
    entries: ContentsEntry[];
    currentIndex: number;
    onSelect: (index: number) => void;
}

export const ContentsList: FC<ContentsListProps> = ({ entries, currentIndex, onSelect }) => (
    <Box style={{ marginHorizontal: -12 }}>
        {entries.map(({ title, depth, detail }, index) => {
            const isCurrent = index === currentIndex;
            return (
                <PressableBox
                    key={index}
                    feedback="fill"
                    aria-selected={isCurrent}
                    onPress={() => onSelect(index)}
                    minHeight={48}
                    flexDirection="row"
                    alignItems="center"
                    gap="m"
                    paddingHorizontal="m"
                    paddingVertical="s"
                    borderRadius="medium"
                    backgroundColor={isCurrent ? 'accentContainer' : undefined}
                >
                    <Text
                        variant={depth === 0 ? 'titleMedium' : 'quoteSmall'}
                        color={isCurrent ? 'accent' : 'onSurface'}
                        flex={1}
                        numberOfLines={3}
                        style={{ paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
                    >
                        {title}
                    </Text>
                    <Text variant="labelSmall" color={isCurrent ? 'accent' : 'onSurfaceMuted'}>
                        {detail}
                    </Text>
                </PressableBox>
            );
        })}
    </Box>
);
