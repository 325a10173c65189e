import type { ShareIntake } from '../shareIntake';

/** Reads the query parameters that `share_target` in public/manifest.json names. */
export const shareIntake: ShareIntake = {
    takeSharedTexts() {
        const parameters = new URLSearchParams(location.search);
        const text = parameters.get('sharedUrl') || parameters.get('sharedText');
        if (!text) return [];

        history.replaceState(history.state, '', location.pathname);
        return [text];
    },
};
