import { TextInput } from 'react-native';

import type { Adapters } from '../adapters';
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
import { webSqlite } from './sqlite';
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
        sqlite: webSqlite,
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
