import { type ApiClient, createApiClient, readData } from '@/services/api/client';

import { classifyFailure } from './failures';
import { type Connection, connectionItem } from './storage';
import { isWebUrl } from '../pages/urls';

const TOKEN_FORMAT = /^mgt_[\w-]+$/;

export type Credentials = Pick<Connection, 'apiUrl' | 'token'>;
export type ConnectError = 'invalidUrl' | 'unreachable' | 'invalidToken' | 'otherAccount';

export async function getApiClient(): Promise<ApiClient> {
    const connection = await connectionItem.getValue();
    if (!connection) throw new Error('getApiClient requires a stored connection');
    return createApiClient(connection);
}

export async function hasUsableToken(): Promise<boolean> {
    return (await connectionItem.getValue())?.isRevoked === false;
}

/** Verifies `credentials` with the server and stores them. Returns null on success. */
export async function connectAccount(credentials: Credentials): Promise<ConnectError | null> {
    const trimmedUrl = credentials.apiUrl.trim().replace(/\/+$/, '');
    const apiUrl = trimmedUrl.includes('://') ? trimmedUrl : `https://${trimmedUrl}`;
    const token = credentials.token.trim();
    if (!isWebUrl(apiUrl)) return 'invalidUrl';
    if (!TOKEN_FORMAT.test(token)) return 'invalidToken';
    try {
        const profile = await readData(createApiClient({ apiUrl, token }).GET('/profile'));
        const previousConnection = await connectionItem.getValue();
        if (previousConnection && previousConnection.profile.id !== profile.id)
            return 'otherAccount';
        await connectionItem.setValue({ apiUrl, token, profile, isRevoked: false });
        return null;
    } catch (error) {
        return classifyFailure(error) === 'unauthorized' ? 'invalidToken' : 'unreachable';
    }
}

/** Updates the stored subscription status and `isRevoked`. Other failures change nothing. */
export async function refreshProfile(): Promise<void> {
    const connection = await connectionItem.getValue();
    if (!connection || connection.isRevoked) return;
    const fields = await readData(createApiClient(connection).GET('/profile')).then(
        (profile) => ({ profile }),
        (error: unknown) => ({ isRevoked: classifyFailure(error) === 'unauthorized' }),
    );
    const isCurrent = (await connectionItem.getValue())?.token === connection.token;
    if (isCurrent) await connectionItem.setValue({ ...connection, ...fields });
}
