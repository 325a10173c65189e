import { createThrottledEmitter, EMIT_INTERVAL_MS } from './throttledEmitter';

function createRecordingEmitter() {
    const emittedTables: string[][] = [];
    const emitter = createThrottledEmitter({
        emitEvent: ({ changedTables }) => emittedTables.push([...changedTables]),
    });
    return { emitter, emittedTables };
}

beforeEach(() => jest.useFakeTimers());

it('emits only the first tables immediately', () => {
    const { emitter, emittedTables } = createRecordingEmitter();

    emitter.addChangedTables(['items']);
    emitter.addChangedTables(['tags']);

    expect(emittedTables).toEqual([['items']]);
});

it('merges the tables of one interval into an event at its end', () => {
    const { emitter, emittedTables } = createRecordingEmitter();
    emitter.addChangedTables(['items']);
    emitter.addChangedTables(['tags']);
    emitter.addChangedTables(['highlights']);

    jest.advanceTimersByTime(EMIT_INTERVAL_MS);

    expect(emittedTables).toEqual([['items'], ['tags', 'highlights']]);
});

it('emits immediately again after an interval without changes', () => {
    const { emitter, emittedTables } = createRecordingEmitter();
    emitter.addChangedTables(['items']);
    jest.advanceTimersByTime(EMIT_INTERVAL_MS);

    emitter.addChangedTables(['tags']);

    expect(emittedTables).toEqual([['items'], ['tags']]);
});
