import { io } from 'socket.io-client';

import type { ApiConnection } from '@/services/api/client';

const RECONNECTION_DELAY_MS = 30_000;

/**
 * Calls `onChange` when the server has new records, and on each connection, since events are not
 * replayed. Returns a function that disconnects.
 */
export function subscribeToLiveUpdates(
    { apiUrl, token }: ApiConnection,
    onChange: () => void,
): () => void {
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, {
        path: pathname,
        auth: { token },
        transports: ['websocket'],
        reconnectionDelayMax: RECONNECTION_DELAY_MS,
    });
    socket.on('connect', onChange);
    socket.on('changed', onChange);
    return () => void socket.disconnect();
}
