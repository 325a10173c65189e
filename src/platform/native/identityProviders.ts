import type { IdentityProviders } from '../identityProviders';

export const identityProviders: IdentityProviders = {};
