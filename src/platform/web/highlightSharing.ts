import { setStringAsync } from 'expo-clipboard';
import { captureRef } from 'react-native-view-shot';

import type { HighlightSharing, ShareOutcome } from '../highlightSharing';
import { saveFile } from './saveFile';

const IMAGE_FILE_NAME = 'margent.png';

export const highlightSharing: HighlightSharing = {
    async shareImage(view) {
        const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
        const image = await (await fetch(dataUri)).blob();
        const files = [new File([image], IMAGE_FILE_NAME, { type: image.type })];
        if (navigator.canShare?.({ files })) return presentShareSheet({ files });

        saveFile(dataUri, IMAGE_FILE_NAME);
        return 'saved';
    },
    async shareText(text) {
        if (navigator.canShare?.({ text })) return presentShareSheet({ text });
        await setStringAsync(text);
        return 'copied';
    },
};

async function presentShareSheet(data: ShareData): Promise<ShareOutcome> {
    await navigator.share(data).catch((error: DOMException) => {
        // The browser rejects with AbortError when the user closes its share sheet.
        if (error.name !== 'AbortError') throw error;
    });
    return 'presented';
}
