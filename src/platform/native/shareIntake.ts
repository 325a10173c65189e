import { isRunningInExpoGo } from 'expo';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { ShareIntake } from '../shareIntake';

export const shareIntake: ShareIntake = {
    takeSharedTexts() {
        // Expo Go has no share extension, and getSharedPayloads throws without one.
        if (isRunningInExpoGo()) return [];

        const texts = getSharedPayloads().map((payload) => payload.value);
        clearSharedPayloads();
        return texts;
    },
};
