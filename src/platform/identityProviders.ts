export type IdentityProviders = object;
