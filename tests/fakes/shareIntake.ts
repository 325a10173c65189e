import type { ShareIntake } from '@/platform/shareIntake';

/** A test shares a text by pushing it onto `sharedTexts`. */
export function createFakeShareIntake(sharedTexts: string[] = []): ShareIntake {
    return { takeSharedTexts: () => sharedTexts.splice(0) };
}
