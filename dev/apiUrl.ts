const DEV_API_PORT = 8000;

/** By default the API runs on `hostname`, the machine that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
    return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
