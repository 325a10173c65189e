import type { ShareIntake } from '@/platform/shareIntake';

export function createFakeShareIntake(): ShareIntake {
    return {};
}
