import type { ShareIntake } from '../shareIntake';

export const shareIntake: ShareIntake = {};
