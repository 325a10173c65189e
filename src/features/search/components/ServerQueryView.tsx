import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { PanelSkeleton } from '@/components/PanelSkeleton';

interface ServerQueryViewProps<Data> {
    query: UseQueryResult<Data>;
    /** Called when the request fails and there is no cached data to show. */
    onFailure: (error: Error) => void;
    children: (data: Data) => ReactNode;
}

export function ServerQueryView<Data>({
    query,
    onFailure,
    children,
}: ServerQueryViewProps<Data>): ReactNode {
    const error = query.isLoadingError ? query.error : null;
    useEffect(() => {
        if (error) onFailure(error);
    }, [error, onFailure]);
    return query.data === undefined ? <PanelSkeleton /> : children(query.data);
}
