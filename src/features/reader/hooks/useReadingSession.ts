import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';

import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { RecordWriter } from '@/services/sync/recordStore';

import type { ReaderChannel } from '../readerChannel';
import { createReadingTimer } from '../readingTimer';
import { usePeriodicSave } from './usePeriodicSave';

const SAVE_INTERVAL_MS = 30_000;
// Opening an item by mistake is not reading.
const MIN_SESSION_SECONDS = 5;

interface StoredSession {
    id: string;
    startedAt: Date;
    seconds: number;
}

/** Records the time spent reading `itemId`, in one ReadingSession for each local day. */
export function useReadingSession(
    channel: ReaderChannel,
    itemId: string,
    isVisible: boolean,
): void {
    const [timer] = useState(createReadingTimer);
    const savedSecondsRef = useRef(0);
    const sessionRef = useRef<StoredSession | null>(null);
    const { mutate: addSeconds } = useLocalMutation(async (writer, seconds: number) => {
        sessionRef.current = await extendSession(writer, sessionRef.current, itemId, seconds);
    });

    useEffect(() => channel.addListener(() => timer.recordActivity(Date.now())), [channel, timer]);
    useEffect(() => {
        if (isVisible) timer.recordActivity(Date.now());
        else timer.pauseTimer(Date.now());
    }, [isVisible, timer]);

    usePeriodicSave(isVisible, SAVE_INTERVAL_MS, () => {
        const seconds = timer.getSeconds(Date.now());
        if (seconds < MIN_SESSION_SECONDS || seconds <= savedSecondsRef.current) return;
        addSeconds(seconds - savedSecondsRef.current);
        savedSecondsRef.current = seconds;
    });
}

async function extendSession(
    writer: RecordWriter,
    session: StoredSession | null,
    itemId: string,
    addedSeconds: number,
): Promise<StoredSession> {
    const startedAt = new Date(Date.now() - addedSeconds * 1000);
    if (session && isSameDay(session.startedAt, startedAt)) {
        const seconds = session.seconds + addedSeconds;
        await writer.updateRecord('readingSession', session.id, { seconds });
        return { ...session, seconds };
    }
    const fields = { itemId, seconds: addedSeconds, startedAt: startedAt.toISOString() };
    return {
        id: await writer.createRecord('readingSession', fields),
        startedAt,
        seconds: addedSeconds,
    };
}
