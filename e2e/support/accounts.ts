import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';

import { type ApiClient, createApiClient } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { API_URL } from './environment';

export type AccountPreset = 'empty' | 'library' | 'lapsed';
export type Account = Schemas['SessionResponse'] & { api: ApiClient };

interface StoredEmail {
    subject: string;
    text: string;
    html: string;
}

export function generateEmail() {
    return `ada.${randomBytes(3).toString('hex')}@example.com`;
}

/** Creates an account, or returns another session if `email` has one. */
export async function createAccount(
    preset: AccountPreset = 'empty',
    email = generateEmail(),
): Promise<Account> {
    const response = await fetch(`${API_URL}/dev/accounts`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, preset }),
    });
    expect(response.status).toBe(200);
    const session = (await response.json()) as Schemas['SessionResponse'];
    return { ...session, api: createApiClient({ apiUrl: API_URL, token: session.sessionToken }) };
}

/** Returns the emails sent to `email`, newest first. */
export async function listEmails(email: string) {
    const response = await fetch(`${API_URL}/dev/emails?to=${encodeURIComponent(email)}`);
    return (await response.json()) as StoredEmail[];
}
