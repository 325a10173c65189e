import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useHasCompletedFirstSync } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import type { SqlExecutor } from '@/platform/sqlite';
import {
    listSourcedHighlights,
    type SourcedHighlight,
} from '@/services/database/highlightRepository';

import { findQuoteId } from '../quoteOfTheDay';

/** Returns the quote of the day, which is null in a library without highlights. */
export function useQuoteOfTheDay(): UseQueryResult<SourcedHighlight | null> {
    const today = useToday();
    const isFocused = useIsFocused();
    const hasCompletedFirstSync = useHasCompletedFirstSync();
    // A favorite changes the candidates, so the visible quote is kept until the user leaves Feed.
    const visibleIdRef = useRef<string>(undefined);
    useEffect(() => {
        visibleIdRef.current = undefined;
    }, [hasCompletedFirstSync, isFocused, today]);

    return useLocalQuery<SourcedHighlight | null>({
        queryKey: ['quoteOfTheDay', today, hasCompletedFirstSync],
        tables: ['highlights', 'items'],
        enabled: isFocused,
        placeholderData: keepPreviousData,
        async queryFn(database) {
            const quote =
                (await findHighlight(database, visibleIdRef.current)) ??
                (await findHighlight(database, await findQuoteId(database, today)));
            if (hasCompletedFirstSync) visibleIdRef.current = quote?.id;
            return quote ?? null;
        },
    });
}

async function findHighlight(
    executor: SqlExecutor,
    id: string | undefined,
): Promise<SourcedHighlight | undefined> {
    return id ? (await listSourcedHighlights(executor, [id]))[0] : undefined;
}
