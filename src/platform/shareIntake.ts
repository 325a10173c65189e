/** Receives what the user shares to Margent from other apps. */
export interface ShareIntake {
    /** Returns the URL or text of each share since the previous call. */
    takeSharedTexts(): string[];
}
