import { expect, test } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { readData } from '@/services/api/client';

import { openNewAccount, openTab, pressButton } from '../support/app';
import { openScan, swipeLines, takePhoto } from '../support/scan';

test.use({ permissions: ['camera'] });

test('a swipe across scanned lines becomes a highlight in the next day’s review', async ({
    page,
}) => {
    const { api } = await openNewAccount(page, 'empty');
    await openScan(page);
    await takePhoto(page);
    await swipeLines(page, 3, 4);
    await pressButton(page, 'Choose a book');
    await page.getByLabel('Search, or type a new title').fill('Walden');
    await pressButton(page, 'Add as a new book');
    await pressButton(page, 'Save 1 highlight');
    await expect.poll(async () => (await readData(api.GET('/highlights'))).results).toHaveLength(1);

    await page.clock.setSystemTime(addDays(new Date(), 1));
    await page.reload();
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');

    await expect(page.getByText('when I came to die, discover that I had not lived')).toBeVisible();
});
