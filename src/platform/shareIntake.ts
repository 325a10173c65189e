export type ShareIntake = object;
