import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeRequestError } from '@/i18n/describeRequestError';
import { ApiError, NetworkError } from '@/services/api/errors';

import { ErrorView } from './ErrorView';
import { PanelSkeleton } from './PanelSkeleton';

interface QueryViewProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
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
    if (!query.error) return skeleton;
    const isRequestError = query.error instanceof NetworkError || query.error instanceof ApiError;
    return (
        <ErrorView
            message={isRequestError ? describeRequestError(query.error) : undefined}
            onRetry={() => query.refetch()}
        />
    );
}
