import { screen } from '@testing-library/react-native';

import type { Billing } from '@/platform/billing';
import { unavailableBilling } from '@/platform/unavailableBilling';
import { setNetworkType } from '@tests/fakes/network';
import { buildErrorResponse, mockApi } from '@tests/mockApi';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { PaywallScreen } from './PaywallScreen';
import { createFakeBilling } from '../../../../dev/fakes/billing';

const RECEIPT = { store: 'apple', receipt: 'signed-transaction' };

async function renderPaywall(overrides: Partial<Billing> = {}) {
    const billing = { ...createFakeBilling(), ...overrides };
    const view = await renderScreen(PaywallScreen, { adapters: { billing } });
    const pressButton = async (name: string) => {
        await view.user.press(screen.getByRole('button', { name }));
        await advanceTime(100);
    };
    return { ...view, pressButton };
}

it('shows the remaining trial days', async () => {
    await renderPaywall();

    expect(screen.getByText('14 days left in your trial')).toBeOnTheScreen();
});

it('compares the yearly price with the monthly one', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Save 33%.*4.00/);
});

it('purchases the selected plan', async () => {
    const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
    const { user, pressButton } = await renderPaywall({ purchase });

    await user.press(screen.getByRole('radio', { name: /Monthly/ }));
    await pressButton('Subscribe');

    expect(purchase).toHaveBeenCalledWith('margent.monthly');
});

it('closes when the server accepts the receipt', async () => {
    mockApi({ 'POST /billing/receipt': { body: {} } });
    const { onNavigate, pressButton } = await renderPaywall();

    await pressButton('Subscribe');

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK');
});

it('posts a restored receipt', async () => {
    const handleReceipt = jest.fn().mockReturnValue({ body: {} });
    mockApi({ 'POST /billing/receipt': handleReceipt });
    const { pressButton } = await renderPaywall({ restore: async () => RECEIPT });

    await pressButton('Restore');

    expect(handleReceipt).toHaveBeenCalledWith(expect.objectContaining({ body: RECEIPT }));
});

it('says when there is nothing to restore', async () => {
    const { pressButton } = await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it.each<[RegExp, Billing['purchase']]>([
    [/Purchase canceled/, async () => ({ status: 'cancelled' })],
    [/Waiting for approval/, async () => ({ status: 'pending' })],
    [/The store couldn’t finish/, () => Promise.reject(new Error('Card declined'))],
    [/couldn’t confirm your purchase/, async () => ({ status: 'purchased', receipt: RECEIPT })],
])('explains an unfinished purchase with %s', async (expectedText, purchase) => {
    const { pressButton } = await renderPaywall({ purchase });

    await pressButton('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('explains a receipt that belongs to another account', async () => {
    mockApi({ 'POST /billing/receipt': buildErrorResponse(409, 'receipt_in_use') });
    const { pressButton } = await renderPaywall();

    await pressButton('Subscribe');

    expect(screen.getByText(/belongs to another Margent account/)).toBeOnTheScreen();
});

it('shows the configured contact where there is no store', async () => {
    mockApi({ 'GET /configuration': { body: { contactEmail: 'help@example.com' } } });

    await renderPaywall(unavailableBilling);

    expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});

it('loads the plans again on Retry', async () => {
    const getPlans = jest
        .fn(createFakeBilling().getPlans)
        .mockRejectedValueOnce(new Error('Timeout'));
    const { pressButton } = await renderPaywall({ getPlans });

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('disables Subscribe offline', async () => {
    setNetworkType('NONE');

    await renderPaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});
