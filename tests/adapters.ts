import { TextInput } from 'react-native';

import type { Adapters } from '@/platform/adapters';

import { createFakeFileSharing } from './fakes/fileSharing';
import { createFakeFileStorage } from './fakes/fileStorage';
import { createFakeHighlightSharing } from './fakes/highlightSharing';
import { createFakeIdentityProviders } from './fakes/identityProviders';
import { createFakeKeyboardShortcuts } from './fakes/keyboardShortcuts';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeReaderHost } from './fakes/readerHost';
import { createFakeShareIntake } from './fakes/shareIntake';
import { FakeTimePicker } from './fakes/TimePicker';
import { createFakeTokenStorage } from './fakes/tokenStorage';
import { TEST_API_URL } from './mockApi';
import { createMemorySqlite } from './sqlite';
import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeTextRecognizer } from '../dev/fakes/textRecognizer';

export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
    return {
        apiUrl: TEST_API_URL,
        acquireInstanceLock: () => Promise.resolve(),
        SheetTextInput: TextInput,
        TimePicker: FakeTimePicker,
        sqlite: createMemorySqlite(),
        billing: createFakeBilling(),
        fileSharing: createFakeFileSharing(),
        fileStorage: createFakeFileStorage(),
        highlightSharing: createFakeHighlightSharing(),
        identityProviders: createFakeIdentityProviders(),
        keyboardShortcuts: createFakeKeyboardShortcuts(),
        notifications: createFakeNotifications(),
        readerHost: createFakeReaderHost(),
        shareIntake: createFakeShareIntake(),
        textRecognizer: createFakeTextRecognizer(),
        tokenStorage: createFakeTokenStorage(),
        ...overrides,
    };
}
