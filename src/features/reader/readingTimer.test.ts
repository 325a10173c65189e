import { createReadingTimer, IDLE_TIMEOUT_MS } from './readingTimer';

it('counts the time between activities', () => {
    const timer = createReadingTimer();
    [0, 60_000, 120_000].forEach(timer.recordActivity);
    expect(timer.getSeconds(125_000)).toBe(125);
});

it('stops counting IDLE_TIMEOUT_MS after the last activity', () => {
    const timer = createReadingTimer();
    timer.recordActivity(0);
    expect(timer.getSeconds(3_600_000)).toBe(IDLE_TIMEOUT_MS / 1000);
});

it('does not count the time between a pause and the next activity', () => {
    const timer = createReadingTimer();
    timer.recordActivity(0);
    timer.pauseTimer(10_000);
    timer.recordActivity(50_000);
    expect(timer.getSeconds(55_000)).toBe(15);
});

it('keeps its total when the clock is set back', () => {
    const timer = createReadingTimer();
    [100_000, 110_000].forEach(timer.recordActivity);
    expect(timer.getSeconds(0)).toBe(10);
});
