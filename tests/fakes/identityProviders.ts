import type { IdentityProvider, IdentityProviders } from '@/platform/identityProviders';

export function createFakeIdentityProviders(...providers: IdentityProvider[]): IdentityProviders {
    return { listProviders: () => providers };
}
