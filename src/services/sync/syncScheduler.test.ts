import { createSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers());

it('combines the requests made during a sync into one more sync', async () => {
    const synchronize = jest.fn(async () => {});
    const scheduler = createSyncScheduler(synchronize);

    await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);

    expect(synchronize).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay after each failure', async () => {
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    const scheduler = createSyncScheduler(async () => {
        attemptTimes.push(Date.now() - startTime);
        throw new Error('Connection refused');
    });

    await scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(7000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

it('clears the error after a successful retry', async () => {
    const synchronize = jest.fn(async () => {}).mockRejectedValueOnce(new Error('Timeout'));
    const scheduler = createSyncScheduler(synchronize);

    await scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(1000);

    expect(scheduler.activity.getState().error).toBeNull();
});

it('does not retry after it is stopped', async () => {
    const synchronize = jest.fn().mockRejectedValue(new Error('Timeout'));
    const scheduler = createSyncScheduler(synchronize);

    await scheduler.requestSync();
    scheduler.stopSyncing();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(synchronize).toHaveBeenCalledTimes(1);
});
