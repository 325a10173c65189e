export function useSubscriptionRenewal(): void {}
