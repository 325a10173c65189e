import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the start of the local day. It changes at midnight and on return to the foreground. */
export function useToday(): Date {
    const [checkedAt, setCheckedAt] = useState(() => new Date());

    useEffect(() => {
        const checkDate = (): void => setCheckedAt(new Date());
        const midnight = startOfDay(addDays(checkedAt, 1));
        const timer = setTimeout(checkDate, midnight.getTime() - Date.now());
        const subscription = AppState.addEventListener('change', checkDate);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [checkedAt]);

    const startTime = startOfDay(checkedAt).getTime();
    return useMemo(() => new Date(startTime), [startTime]);
}
