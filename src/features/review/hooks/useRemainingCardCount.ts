export function useRemainingCardCount(): number | undefined {
    return undefined;
}
