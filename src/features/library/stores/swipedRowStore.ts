import { create } from 'zustand';

/** The one row whose swipe buttons are showing. A swipe renders that row again, not the list. */
export const useSwipedRowStore = create<{ rowKey: string | null }>(() => ({ rowKey: null }));

export function openSwipedRow(rowKey: string): void {
    useSwipedRowStore.setState({ rowKey });
}

export function closeSwipedRow(): void {
    useSwipedRowStore.setState({ rowKey: null });
}
