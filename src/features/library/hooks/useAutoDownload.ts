export function useAutoDownload(): void {}
