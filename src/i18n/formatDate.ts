const LOCALE = 'en';

/** "Thursday, January 14", for the overline of a tab screen. */
export function formatLongDate(date: Date): string {
    return date.toLocaleDateString(LOCALE, { weekday: 'long', month: 'long', day: 'numeric' });
}

/** "Jan 14", with the year if it is not the current one. */
export function formatShortDate(date: Date): string {
    const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(LOCALE, { month: 'short', day: 'numeric', year });
}

export function formatWeekday(date: Date, weekday: 'narrow' | 'short' | 'long'): string {
    return date.toLocaleDateString(LOCALE, { weekday });
}

/** "January 2027". */
export function formatMonth(date: Date): string {
    return date.toLocaleDateString(LOCALE, { month: 'long', year: 'numeric' });
}

/** Formats a `time` such as "08:00" in the device's 12-hour or 24-hour style. */
export function formatClockTime(time: string): string {
    return new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(undefined, {
        timeZone: 'UTC',
        hour: 'numeric',
        minute: '2-digit',
    });
}
