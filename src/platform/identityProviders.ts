import type { Schemas } from '@/services/api/types';

export interface IdentityProvider {
    name: 'apple' | 'google';
    /** Resolves to a token whose `nonce` claim is `nonce`, or to null if the user cancels. */
    requestIdentityToken(nonce: string): Promise<string | null>;
}

export interface IdentityProviders {
    /** Returns the providers that this platform supports and `configuration` enables. */
    listProviders(configuration: Schemas['ConfigurationResponse']): IdentityProvider[];
}
