import { Mutex } from 'async-mutex';

type RunExclusive = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs calls with the same `key` one at a time. */
export function createKeyedMutex(): RunExclusive {
    const mutexes = new Map<string, Mutex>();
    return async (key, work) => {
        const mutex = mutexes.get(key) ?? new Mutex();
        mutexes.set(key, mutex);
        try {
            return await mutex.runExclusive(work);
        } finally {
            if (!mutex.isLocked()) mutexes.delete(key);
        }
    };
}
