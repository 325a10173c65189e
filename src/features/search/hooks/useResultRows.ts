import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { ITEM_SUMMARY_TABLES } from '@/services/database/itemRepository';
import { PAGE_SIZE } from '@/services/database/page';

import {
    loadSectionRows,
    type ResultRow,
    type ResultSection,
    type SectionName,
} from '../resultRows';

const INITIAL_VISIBLE_COUNTS = { highlights: 10, items: 3, fullText: 10, sources: 10 };

interface ResultRows {
    query: UseQueryResult<ResultRow[]>;
    expandSection: (name: SectionName) => void;
}

/** Reads the records of `sections` from the local database, so that results show later edits. */
export function useResultRows(sections: ResultSection[]): ResultRows {
    const [visibleCounts, setVisibleCounts] = useState(INITIAL_VISIBLE_COUNTS);
    const query = useLocalQuery({
        queryKey: ['resultRows', sections, visibleCounts],
        tables: ITEM_SUMMARY_TABLES,
        queryFn: async (database) => {
            const sectionRows = await Promise.all(
                sections.map((section) =>
                    loadSectionRows(database, section, visibleCounts[section.name]),
                ),
            );
            return sectionRows.flat();
        },
        placeholderData: keepPreviousData,
    });
    return {
        query,
        expandSection: (name) =>
            setVisibleCounts((counts) => ({ ...counts, [name]: counts[name] + PAGE_SIZE })),
    };
}
