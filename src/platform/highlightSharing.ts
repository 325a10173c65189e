import type { View } from 'react-native';

/** 'saved' and 'copied' are the results on a platform that has no share sheet. */
export type ShareOutcome = 'presented' | 'saved' | 'copied';

export interface HighlightSharing {
    /** Shares a PNG image of `view`. */
    shareImage(view: View): Promise<ShareOutcome>;
    shareText(text: string): Promise<ShareOutcome>;
}
