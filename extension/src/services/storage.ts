import { storage } from 'wxt/utils/storage';

import type { Schemas } from '@/services/api/types';

import { DEFAULT_SETTINGS, type Settings } from './settings';
import { INITIAL_KINDLE_STATE, type KindleState } from '../kindle/syncState';
import type { QueueEntry } from '../queue/entries';

export interface Connection {
    apiUrl: string;
    token: string;
    profile: Schemas['ProfileResponse'];
    isRevoked: boolean;
}

export const connectionItem = storage.defineItem<Connection>('local:connection');

export const settingsItem = storage.defineItem<Settings>('local:settings', {
    fallback: DEFAULT_SETTINGS,
});

export const queueItem = storage.defineItem<QueueEntry[]>('local:queue', { fallback: [] });

export const kindleStateItem = storage.defineItem<KindleState>('local:kindleState', {
    fallback: INITIAL_KINDLE_STATE,
});

export const indexUpdatedAtItem = storage.defineItem<string>('local:indexUpdatedAt');

export async function updateSettings(fields: Partial<Settings>): Promise<void> {
    await settingsItem.setValue({ ...(await settingsItem.getValue()), ...fields });
}
