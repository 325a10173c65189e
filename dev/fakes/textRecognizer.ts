import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TextRecognizer } from '@/platform/textRecognizer';

import { buildBookPage } from './bookPage';

/** Finds a page of Walden in every photo, unless `fakeScanResult` is "empty" or "failed". */
export function createFakeTextRecognizer(): TextRecognizer {
    return {
        async recognizePage() {
            const result = await AsyncStorage.getItem('fakeScanResult');
            if (result === 'failed') throw new Error('fakeScanResult is "failed"');
            return result === 'empty' ? { ...buildBookPage(), lines: [] } : buildBookPage();
        },
    };
}
