import { TextInput } from 'react-native';

import type { Adapters } from '../adapters';
import { expoSqlite } from '../expoSqlite';
import { unavailableBilling } from '../unavailableBilling';
import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';
import { highlightSharing } from './highlightSharing';
import { identityProviders } from './identityProviders';
import { acquireInstanceLock } from './instanceLock';
import { keyboardShortcuts } from './keyboardShortcuts';
import { notifications } from './notifications';
import { readerHost } from './readerHost';
import { shareIntake } from './shareIntake';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';

export function createWebAdapters(apiUrl: string): Adapters {
    return {
        apiUrl,
        acquireInstanceLock,
        SheetTextInput: TextInput,
        TimePicker,
        textRecognizer: null,
        billing: unavailableBilling,
        sqlite: expoSqlite,
        fileSharing,
        fileStorage,
        highlightSharing,
        identityProviders,
        keyboardShortcuts,
        notifications,
        readerHost,
        shareIntake,
        tokenStorage,
    };
}
