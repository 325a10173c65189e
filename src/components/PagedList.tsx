import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { getPagingProps } from '@/hooks/usePagedLocalQuery';

import { FirstSyncGate } from './FirstSyncGate';
import { QueryView } from './QueryView';
import { ScrollBody } from './ScrollBody';

interface PagedListProps<Row> {
    query: UseInfiniteQueryResult<Row[]>;
    renderRow: (row: Row) => ReactElement;
    emptyView: ReactNode;
    skeleton?: ReactNode;
}

/** The rows of a `usePagedLocalQuery`, or its loading, error or empty state. */
export function PagedList<Row extends { id: string }>({
    query,
    renderRow,
    emptyView,
    skeleton,
}: PagedListProps<Row>): ReactElement {
    const paddingBottom = useBottomPadding();
    return (
        <QueryView query={query} skeleton={skeleton}>
            {(rows) =>
                rows.length === 0 ? (
                    <ScrollBody>
                        <FirstSyncGate>{!query.isPlaceholderData && emptyView}</FirstSyncGate>
                    </ScrollBody>
                ) : (
                    <FlashList
                        {...getPagingProps(query)}
                        data={rows}
                        keyExtractor={(row) => row.id}
                        renderItem={({ item }) => renderRow(item)}
                        contentContainerStyle={{ paddingBottom }}
                    />
                )
            }
        </QueryView>
    );
}
