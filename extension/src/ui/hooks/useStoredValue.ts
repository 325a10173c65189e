import { useSuspenseQuery } from '@tanstack/react-query';

export const STORAGE_QUERY_KEY = 'storage';

interface StoredItem<Value> {
    key: string;
    getValue(): Promise<Value>;
}

/** Returns the value of `item`, and renders again when storage or a permission changes. */
export function useStoredValue<Value>(item: StoredItem<Value>): Value {
    return useSuspenseQuery({
        queryKey: [STORAGE_QUERY_KEY, item.key],
        queryFn: () => item.getValue(),
    }).data;
}
