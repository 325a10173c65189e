import { expect, type Page } from '@playwright/test';

import { listEmails } from './accounts';
import { pressButton } from './app';

/** Submits `email` on the sign-in screen and returns the code that arrives. */
export async function requestSignInCode(page: Page, email: string) {
    const previousCount = (await listEmails(email)).length;
    await page.getByLabel('Email address').fill(email);
    await pressButton(page, 'Email me a code');
    await expect.poll(() => listEmails(email)).toHaveLength(previousCount + 1);
    const [message] = await listEmails(email);
    return message!.subject.slice(0, 6);
}

export async function signInWithEmail(page: Page, email: string) {
    await page.goto('/');
    await page.getByLabel('Six-digit code').fill(await requestSignInCode(page, email));
    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
}
