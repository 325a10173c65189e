import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorView } from './ErrorView';
import { PanelSkeleton } from './PanelSkeleton';

interface QueryViewProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'isError' | 'refetch'>;
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or else its loading or error state. Cached data always stays. */
export function QueryView<Data>({
    query,
    skeleton = <PanelSkeleton />,
    children,
}: QueryViewProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return query.isError ? <ErrorView onRetry={() => query.refetch()} /> : skeleton;
}
