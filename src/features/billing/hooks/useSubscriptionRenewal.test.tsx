import { act } from '@testing-library/react-native';

import { unavailableBilling } from '@/platform/unavailableBilling';
import { setNetworkType } from '@tests/fakes/network';
import { mockApi } from '@tests/mockApi';
import { advanceTime, renderScreen } from '@tests/renderScreen';

import { useSubscriptionRenewal } from './useSubscriptionRenewal';

const RECEIPT = { store: 'google', receipt: 'renewed-purchase-token' };

function RenewalEffect() {
    useSubscriptionRenewal();
    return null;
}

async function launchWithReceipt() {
    const handleReceipt = jest.fn().mockReturnValue({ body: {} });
    mockApi({ 'POST /billing/receipt': handleReceipt });
    const billing = { ...unavailableBilling, restore: async () => RECEIPT };
    await renderScreen(RenewalEffect, { adapters: { billing } });
    return handleReceipt;
}

it('posts the latest receipt at launch', async () => {
    const handleReceipt = await launchWithReceipt();

    expect(handleReceipt).toHaveBeenCalledWith(expect.objectContaining({ body: RECEIPT }));
});

it('posts the receipt once after an offline launch, when the connection returns', async () => {
    setNetworkType('NONE');
    const handleReceipt = await launchWithReceipt();

    act(() => setNetworkType('WIFI'));
    await advanceTime(100);

    expect(handleReceipt).toHaveBeenCalledTimes(1);
});
