export interface TimePickerProps {
    /** What a screen reader announces. */
    label: string;
    /** A local time of day, as HH:MM. */
    time: string;
    onChange: (time: string) => void;
}
