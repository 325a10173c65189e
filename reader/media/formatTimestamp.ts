/** Formats `totalSeconds` as "4:12", or as "1:04:12" from one hour. */
export function formatTimestamp(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
