import {
    useMutation,
    type UseMutationOptions,
    type UseMutationResult,
} from '@tanstack/react-query';

import type { RecordWriter } from '@/services/sync/recordStore';

import { useServices } from './useServices';

/** Runs `write` as one transaction. Queries refresh, a sync starts and a failure shows a toast. */
export function useLocalMutation<Variables = void, Result = void>(
    write: (writer: RecordWriter, variables: Variables) => Promise<Result>,
    options: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'> = {},
): UseMutationResult<Result, Error, Variables> {
    const { store } = useServices();
    return useMutation({
        meta: { shouldShowErrorToast: true },
        ...options,
        mutationFn: (variables) => store.writeRecords((writer) => write(writer, variables)),
    });
}
