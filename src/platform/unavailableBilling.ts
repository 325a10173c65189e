import type { Billing } from './billing';

export const unavailableBilling: Billing = {};
