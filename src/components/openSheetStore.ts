import { create } from 'zustand';

export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts one sheet as open, until the returned function is called. */
export function registerOpenSheet(): () => void {
    addToOpenSheetCount(1);
    return () => addToOpenSheetCount(-1);
}

function addToOpenSheetCount(delta: number): void {
    useOpenSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + delta }));
}
