import type { FC } from 'react';

import { Box } from '@/components/Box';
import { PressableBox } from '@/components/PressableBox';
import { SURFACE_PANEL_PROPS } from '@/components/SurfacePanel';
import { Text } from '@/components/Text';

import type { Citation } from '../types';
import { CitationBadge } from './CitationBadge';
import { SourceCaption } from './SourceCaption';

export const CitationCard: FC<{ citation: Citation; onPress: () => void }> = ({
    citation,
    onPress,
}) => (
    <PressableBox
        {...SURFACE_PANEL_PROPS}
        feedback="fill"
        flexDirection="row"
        gap="m"
        onPress={onPress}
    >
        <Box paddingTop="xxs">
            <CitationBadge number={citation.number} />
        </Box>
        <Box flex={1} gap="s">
            <Text variant="quoteSmall" numberOfLines={3}>
                {citation.text}
            </Text>
            <SourceCaption source={citation} />
        </Box>
    </PressableBox>
);
