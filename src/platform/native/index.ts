import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { Adapters } from '../adapters';
import { expoSqlite } from '../expoSqlite';
import { unavailableBilling } from '../unavailableBilling';
import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';
import { highlightSharing } from './highlightSharing';
import { identityProviders } from './identityProviders';
import { keyboardShortcuts } from './keyboardShortcuts';
import { notifications } from './notifications';
import { readerHost } from './readerHost';
import { shareIntake } from './shareIntake';
import { textRecognizer } from './textRecognizer';
import { TimePicker } from './TimePicker';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(apiUrl: string): Adapters {
    return {
        apiUrl,
        // A phone runs one instance of an app.
        acquireInstanceLock: () => Promise.resolve(),
        SheetTextInput: BottomSheetTextInput,
        TimePicker,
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
        textRecognizer,
        tokenStorage,
    };
}
