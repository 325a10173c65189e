import type { Page } from '@playwright/test';

import type { Answer } from '@/features/search/types';
import { readData } from '@/services/api/client';

import type { Account } from './accounts';
import { openTab, pressButton } from './app';
import { createDevice } from './device';
import { API_URL } from './environment';
import evaluationSet from '../../server/benchmarks/search_data/meaning.json';

type ModeName = 'Keyword' | 'Meaning' | 'Ask' | 'Topics';

const BOOKS = [
    { title: 'Field Notes', author: 'Nora Ellwood' },
    { title: 'Small Experiments', author: 'Tomas Reyes' },
    { title: 'A Longer View', author: 'Imogen Hale' },
    { title: 'Ordinary Days', author: 'Ravi Anand' },
];

export const SCANNED_TEXT = 'There is no pain so dread- ful to the human rnind as sudden grief.';

/** Adds each of `texts` as a highlight, alternating between several books. */
export async function addHighlights({ api }: Account, texts: string[]) {
    for (const [bookIndex, book] of BOOKS.slice(0, texts.length).entries()) {
        const item = await readData(api.POST('/items', { body: book }));
        for (const text of texts.filter((_text, index) => index % BOOKS.length === bookIndex)) {
            await api.POST('/highlights', { body: { itemId: item.id, text } });
        }
    }
}

export function addThemedHighlights(account: Account) {
    return addHighlights(
        account,
        evaluationSet.passages.map(({ text }) => text),
    );
}

export function selectSearchMode(page: Page, name: ModeName) {
    return page.getByRole('radio', { name }).click();
}

export async function submitQuery(page: Page, text: string) {
    await page.getByRole('textbox').fill(text);
    await page.getByRole('textbox').press('Enter');
}

export async function searchLibrary(page: Page, mode: ModeName, text: string) {
    await openTab(page, 'Search');
    await page
        .getByText(/highlights? · \d+ items?$/)
        .last()
        .waitFor();
    await selectSearchMode(page, mode);
    await submitQuery(page, text);
}

export function getResult(page: Page, text: string) {
    return page.getByRole('button', { name: text }).first();
}

export async function openScannedHighlight(page: Page, account: Account) {
    await addHighlights(account, [SCANNED_TEXT]);
    await searchLibrary(page, 'Keyword', 'rnind');
    await pressButton(page, /dread- ful/);
}

/** Responds to /ask as a server with a language model endpoint does. */
export function serveGeneratedAnswer(page: Page) {
    const sources = [
        {
            sentence: 'James advises allowing no exceptions until a habit has taken root.',
            text: 'Never suffer an exception to occur till the new habit is securely rooted in your life.',
            title: 'The Principles of Psychology',
            author: 'William James',
        },
        {
            sentence: 'Marcus Aurelius adds that the thoughts you repeat become your character.',
            text: 'Such as are thy habitual thoughts, such also will be the character of thy mind.',
            title: 'Meditations',
            author: 'Marcus Aurelius',
        },
    ].map((source, index) => ({
        ...source,
        number: index + 1,
        itemId: 'item',
        highlightId: 'highlight',
    }));
    const json: Answer = {
        mode: 'generated',
        answer: sources.map(({ sentence, number }) => `${sentence} [${number}]`).join(' '),
        segments: sources.map(({ sentence, number }) => ({
            text: sentence,
            citationNumbers: [number],
        })),
        citations: sources,
    };
    return page.route('**/ask', (route) => route.fulfill({ json }));
}

/** Makes the open app pull its user record again, with a subscriptionStatus of "lapsed". */
export async function syncLapsedStatus(page: Page, account: Account) {
    await page.route('**/sync', async (route) => {
        const response = await route.fetch({ url: `${API_URL}/sync` });
        const json: unknown = JSON.parse(await response.text(), (key, value: unknown) =>
            key === 'subscriptionStatus' ? 'lapsed' : value,
        );
        await route.fulfill({ json });
    });
    const device = await createDevice(account);
    await device.updateRecord('user', account.user.id, { dailyCardCount: 5 });
    await device.syncStore();
}

/** Makes requests to `path` fail, or never end, until `page.unrouteAll` is called. */
export function interruptRequests(page: Page, path: string, fault: 'fail' | 'stall') {
    return page.route(
        (url) => url.pathname.endsWith(path),
        (route) => fault === 'fail' && route.abort(),
    );
}
