import type { Billing } from '@/platform/billing';

export function createFakeBilling(): Billing {
    return {};
}
