import type { RouteDefinitions } from '@/navigation/types';

import { PaywallScreen } from './screens/PaywallScreen';

export type BillingParamList = {
    Paywall: undefined;
};

export const billingRoutes: RouteDefinitions<BillingParamList> = {
    Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
};
