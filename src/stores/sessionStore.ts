import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Adapters } from '@/platform/adapters';
import {
    type AccountServices,
    getDatabaseName,
    openAccountServices,
} from '@/services/accountServices';
import type { Schemas, User } from '@/services/api/types';

const CACHED_USER_KEY = 'sessionUser';

interface SessionState {
    /** Null while nobody is signed in. */
    services: AccountServices | null;
    /** The address of the user whose session the server ended. */
    expiredEmail: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ services: null, expiredEmail: null }));

/** Opens the cached session, if there is one, without contacting the server. */
export async function restoreSession(adapters: Adapters): Promise<void> {
    // Android remounts the app when it recreates its activity, while the database stays open.
    if (useSessionStore.getState().services) return;

    // The iOS keychain outlives an uninstall, so a token alone is not a session.
    const cachedUser = await AsyncStorage.getItem(CACHED_USER_KEY);
    const sessionToken = await adapters.tokenStorage.readToken();
    const services =
        cachedUser && sessionToken
            ? await openAccountServices(adapters, JSON.parse(cachedUser) as User, sessionToken)
            : null;
    useSessionStore.setState({ services, expiredEmail: null });
}

export async function startSession(
    adapters: Adapters,
    { user, sessionToken }: Schemas['SessionResponse'],
): Promise<void> {
    await adapters.tokenStorage.writeToken(sessionToken);
    await AsyncStorage.setItem(CACHED_USER_KEY, JSON.stringify(user));
    const services = await openAccountServices(adapters, user, sessionToken);
    useSessionStore.setState({ services, expiredEmail: null });
}

interface EndSessionOptions {
    /** When false, the database and its pending changes wait for this user's next sign-in. */
    shouldDeleteData: boolean;
    isExpired?: boolean;
}

export async function endSession(
    adapters: Adapters,
    { shouldDeleteData, isExpired = false }: EndSessionOptions,
): Promise<void> {
    const { services } = useSessionStore.getState();
    if (!services) return;
    const { id: userId, email } = services.initialUser;
    services.syncScheduler.stopSyncing();
    useSessionStore.setState({ services: null, expiredEmail: isExpired ? email : null });
    await AsyncStorage.removeItem(CACHED_USER_KEY);
    await adapters.tokenStorage.deleteToken();
    await services.store.database.closeConnection();
    if (shouldDeleteData) await deleteAccountData(adapters, userId);
}

async function deleteAccountData(adapters: Adapters, userId: string): Promise<void> {
    // An AsyncStorage key that belongs to an account contains its id.
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
    await adapters.sqlite.deleteDatabase(getDatabaseName(userId));
    await adapters.fileStorage.deleteDirectory(userId);
}
