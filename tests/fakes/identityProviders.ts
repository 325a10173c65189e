import type { IdentityProviders } from '@/platform/identityProviders';

export function createFakeIdentityProviders(): IdentityProviders {
    return {};
}
