import { t } from 'i18next';

interface DurationPart {
    value: number;
    unit: string;
}

/** Splits `totalMinutes` into hours and minutes, omitting a part that is 0 unless both are. */
export function splitDuration(totalMinutes: number): DurationPart[] {
    const hours = { value: Math.floor(totalMinutes / 60), unit: t('common.units.hours') };
    const minutes = { value: totalMinutes % 60, unit: t('common.units.minutes') };
    if (hours.value === 0) return [minutes];
    return minutes.value === 0 ? [hours] : [hours, minutes];
}

/** "3 h 48 min". */
export function formatDuration(totalMinutes: number): string {
    return splitDuration(totalMinutes)
        .map(({ value, unit }) => `${value} ${unit}`)
        .join(' ');
}
