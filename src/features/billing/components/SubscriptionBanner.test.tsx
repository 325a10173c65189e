import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { User } from '@/services/api/types';
import { mockApi } from '@tests/mockApi';
import { createTestStore } from '@tests/records';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { SubscriptionBanner } from './SubscriptionBanner';

const LAPSED_USER = {
    subscriptionStatus: 'lapsed',
    trialEndsAt: '2026-01-01T00:00:00.000Z',
} as const;

async function renderBanner(userFields: Partial<User>) {
    return renderScreen(SubscriptionBanner, { store: await createTestStore(userFields) });
}

it('shows nothing four days before the trial ends', async () => {
    await renderBanner({ trialEndsAt: addDays(new Date(), 4).toISOString() });

    expect(screen.queryByText(/trial/)).toBeNull();
});

it('warns three days before the trial ends', async () => {
    await renderBanner({ trialEndsAt: addDays(new Date(), 3).toISOString() });

    expect(screen.getByText('3 days left in your trial')).toBeOnTheScreen();
});

it('does not repeat a dismissed explanation after a relaunch', async () => {
    const { user } = await renderBanner(LAPSED_USER);
    await user.press(screen.getByRole('button', { name: 'Got it' }));
    await advanceTime(100);
    screen.unmount();

    await renderBanner(LAPSED_USER);

    expect(screen.queryByText('Your trial has ended')).toBeNull();
});

it('counts the newsletters that are held for a lapsed user', async () => {
    mockApi({ 'GET /newsletter-inbox': { body: { heldCount: 3, blockedSenders: [] } } });

    await renderBanner(LAPSED_USER);

    expect(await screen.findByText(/3 newsletters are waiting/)).toBeOnTheScreen();
});
