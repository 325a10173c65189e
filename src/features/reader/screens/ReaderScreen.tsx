import type { FC } from 'react';

import { MissingRecordView } from '@/components/MissingRecordView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TopAppBar } from '@/components/TopAppBar';
import { useItem } from '@/hooks/useItem';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ItemReader } from '../components/ItemReader';
import { ReaderSkeleton } from '../components/ReaderSkeleton';
import { ReaderThemeProvider } from '../components/ReaderThemeProvider';

export const ReaderScreen: FC = () => {
    const params = useRouteParams<'Reader'>();
    const itemQuery = useItem(params.itemId);

    return (
        <ReaderThemeProvider>
            <Screen>
                {itemQuery.data ? (
                    <ItemReader
                        key={JSON.stringify(params)}
                        item={itemQuery.data}
                        reference={params}
                    />
                ) : (
                    <>
                        <TopAppBar />
                        <QueryView query={itemQuery} skeleton={<ReaderSkeleton />}>
                            {() => <MissingRecordView kind="item" />}
                        </QueryView>
                    </>
                )}
            </Screen>
        </ReaderThemeProvider>
    );
};
