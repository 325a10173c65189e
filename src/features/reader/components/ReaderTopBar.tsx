import { type FC } from 'react';

import { Text } from '@/components/Text';
import { TopAppBar } from '@/components/TopAppBar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listItemSummaries } from '@/services/database/itemRepository';

import { ItemButtons } from './ItemButtons';

export const ReaderTopBar: FC<{ itemId: string; status: string }> = ({ itemId, status }) => {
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
                    maxWidth={130}
                    maxFontSizeMultiplier={1.2}
                >
                    {status}
                </Text>
            }
            trailing={summary && <ItemButtons item={summary} />}
        />
    );
};
