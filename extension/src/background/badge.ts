import { browser } from 'wxt/browser';

import { light } from '@/theme/tokens.json';

import { connectionItem, queueItem } from '../services/storage';

/** Marks the toolbar button when the token is revoked or changes could not be sent. */
export async function updateBadge(): Promise<void> {
    const connection = await connectionItem.getValue();
    const entries = await queueItem.getValue();
    const countText = entries.some(({ failure }) => failure) ? String(entries.length) : '';
    await browser.action.setBadgeText({ text: connection?.isRevoked ? '!' : countText });
    await browser.action.setBadgeBackgroundColor({ color: light.accent });
}
