import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import {
    type Billing,
    type Plan,
    type StoreReceipt,
    StoreUnavailableError,
} from '@/platform/billing';

/** Set this AsyncStorage key to "cancelled", "pending", "failed", "loading" or "unavailable". */
const OUTCOME_KEY = 'fakeBillingOutcome';

const PLANS: Plan[] = [
    { id: 'margent.yearly', period: 'year', price: 47.99, currencyCode: 'USD' },
    { id: 'margent.monthly', period: 'month', price: 5.99, currencyCode: 'USD' },
];

/** A store that charges nothing. Only the development server accepts its receipts. */
export function createFakeBilling(): Billing {
    let latestReceipt: StoreReceipt | null = null;
    return {
        async getPlans() {
            const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
            if (outcome === 'unavailable') throw new StoreUnavailableError();
            if (outcome === 'failed') throw new Error('The store returned no plans');
            return outcome === 'loading' ? new Promise<never>(() => {}) : PLANS;
        },
        async purchase(planId) {
            const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
            if (outcome === 'failed') throw new Error(`The purchase of ${planId} was declined`);
            if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };

            const expiresAt = addMonths(new Date(), planId === 'margent.yearly' ? 12 : 1);
            const receipt = JSON.stringify({ purchaseId: randomUUID(), expiresAt });
            latestReceipt = { store: 'fake', receipt };
            return { status: 'purchased', receipt: latestReceipt };
        },
        restore: async () => latestReceipt,
    };
}
