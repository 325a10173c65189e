import type { Schemas } from '@/services/api/types';

export type AppleCredential = Omit<Schemas['AppleTokenRequest'], 'nonce' | 'timezone'>;

/** A request resolves to null if the user cancels. The token's `nonce` claim is `nonce`. */
export type IdentityProvider =
    | { name: 'apple'; requestCredential(nonce: string): Promise<AppleCredential | null> }
    | { name: 'google'; requestIdentityToken(nonce: string): Promise<string | null> };

export interface IdentityProviders {
    /** Returns the providers that this platform supports and `configuration` enables. */
    listProviders(configuration: Schemas['ConfigurationResponse']): IdentityProvider[];
}
