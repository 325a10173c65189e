import { type Billing, StoreUnavailableError } from './billing';

function rejectAsUnavailable(): Promise<never> {
    return Promise.reject(new StoreUnavailableError());
}

/** The Billing of a build that has no store adapter. */
export const unavailableBilling: Billing = {
    getPlans: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
};
