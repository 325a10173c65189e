import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { getDayEnd } from '@/utils/localDay';

/** Returns the start of the local day. It changes at midnight and on return to the foreground. */
export function useToday(): Date {
    const [checkedAt, setCheckedAt] = useState(() => new Date());

    useEffect(() => {
        const checkDate = (): void => setCheckedAt(new Date());
        const timer = setTimeout(checkDate, getDayEnd(checkedAt).getTime() - Date.now());
        const subscription = AppState.addEventListener('change', checkDate);
        return () => {
            clearTimeout(timer);
            subscription.remove();
        };
    }, [checkedAt]);

    const startTime = startOfDay(checkedAt).getTime();
    return useMemo(() => new Date(startTime), [startTime]);
}
