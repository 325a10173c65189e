// One screen of small text takes about this long to read without a touch.
export const IDLE_TIMEOUT_MS = 90_000;

/** Accumulates reading time. Each `time` is in milliseconds. */
export interface ReadingTimer {
    recordActivity(time: number): void;
    pauseTimer(time: number): void;
    getSeconds(time: number): number;
}

/** The timer runs from each activity until IDLE_TIMEOUT_MS passes or it is paused. */
export function createReadingTimer(): ReadingTimer {
    let accumulatedMs = 0;
    let lastActivityTime: number | null = null;

    function getTotalMs(time: number): number {
        const elapsedMs = Math.max(0, time - (lastActivityTime ?? time));
        return accumulatedMs + Math.min(elapsedMs, IDLE_TIMEOUT_MS);
    }

    return {
        recordActivity(time) {
            accumulatedMs = getTotalMs(time);
            lastActivityTime = time;
        },
        pauseTimer(time) {
            accumulatedMs = getTotalMs(time);
            lastActivityTime = null;
        },
        getSeconds: (time) => Math.floor(getTotalMs(time) / 1000),
    };
}
