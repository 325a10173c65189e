import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LibraryFilter } from '../libraryRepository';

/** The filter of the Library list. Only its order outlives a restart. */
export const useFilterStore = create<LibraryFilter>()(
    persist((): LibraryFilter => ({ tab: 'inbox', type: null, order: 'newest' }), {
        name: 'libraryFilter',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ order }) => ({ order }),
    }),
);

export function updateFilter(fields: Partial<LibraryFilter>): void {
    useFilterStore.setState(fields);
}

/** Selects the filter under which a new item is listed. */
export function showInbox(): void {
    updateFilter({ tab: 'inbox', type: null });
}
