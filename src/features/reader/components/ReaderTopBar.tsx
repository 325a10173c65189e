import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listItemSummaries } from '@/services/database/itemRepository';

import { ItemButtons } from './ItemButtons';

// The padding and two buttons. The status is centered, so both sides leave this much.
const SIDE_WIDTH = 104;

export const ReaderTopBar: FC<{ itemId: string; status: string }> = ({ itemId, status }) => {
    const { width } = useWindowDimensions();
    const summary = useLocalQuery({
        queryKey: ['readerItemSummary', itemId],
        tables: ['items', 'downloads'],
        queryFn: (database) => listItemSummaries(database, [itemId]),
    }).data?.[0];
    return (
        <TopAppBar
            center={
                <Text
                    variant="labelSmall"
                    color="onSurfaceMuted"
                    numberOfLines={1}
                    maxWidth={width - 2 * SIDE_WIDTH}
                    maxFontSizeMultiplier={1.2}
                >
                    {status}
                </Text>
            }
            trailing={summary && <ItemButtons item={summary} />}
        />
    );
};
