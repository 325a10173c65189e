import { AuthRequest, type AuthRequestConfig, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

export function createGoogleRequest(config: AuthRequestConfig, nonce: string): AuthRequest {
    return new AuthRequest({
        ...config,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
    });
}

/** Opens Google's page. Returns `parameterName` of its redirect, or null if the user cancels. */
export async function promptForGoogleGrant(
    request: AuthRequest,
    parameterName: 'code' | 'id_token',
): Promise<string | null> {
    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google returned no ${parameterName}`, { cause: result.error });
    }
    return result.type === 'success' ? (result.params[parameterName] ?? null) : null;
}
