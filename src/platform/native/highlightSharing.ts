import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { HighlightSharing } from '../highlightSharing';

export const highlightSharing: HighlightSharing = {
    async shareImage(view) {
        const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
        // captureRef returns a path on iOS and a file URI on Android.
        const uri = Platform.OS === 'ios' ? `file://${location}` : location;
        await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
        return 'presented';
    },
    async shareText(text) {
        await Share.share({ message: text });
        return 'presented';
    },
};
