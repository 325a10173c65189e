import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { Billing } from './billing';
import type { FileSharing } from './fileSharing';
import type { FileStorage } from './fileStorage';
import type { HighlightSharing } from './highlightSharing';
import type { IdentityProviders } from './identityProviders';
import type { KeyboardShortcuts } from './keyboardShortcuts';
import type { Notifications } from './notifications';
import type { ReaderHost } from './readerHost';
import type { ShareIntake } from './shareIntake';
import type { Sqlite } from './sqlite';
import type { TextRecognizer } from './textRecognizer';
import type { TimePickerProps } from './timePicker';
import type { TokenStorage } from './tokenStorage';

/** Everything that differs between platforms. An entry point passes it to `registerApp`. */
export interface Adapters {
    /** The address of the server, without a trailing slash. */
    apiUrl: string;
    /** Resolves when no other instance of the app uses the database, calling `onBlocked` until then. */
    acquireInstanceLock(onBlocked: () => void): Promise<void>;
    /** The text input that keeps a sheet above the keyboard. */
    SheetTextInput: ComponentType<TextInputProps>;
    TimePicker: ComponentType<TimePickerProps>;
    billing: Billing;
    fileSharing: FileSharing;
    fileStorage: FileStorage;
    highlightSharing: HighlightSharing;
    identityProviders: IdentityProviders;
    keyboardShortcuts: KeyboardShortcuts;
    notifications: Notifications;
    readerHost: ReaderHost;
    shareIntake: ShareIntake;
    sqlite: Sqlite;
    /** Null where pages cannot be scanned. */
    textRecognizer: TextRecognizer | null;
    tokenStorage: TokenStorage;
}
