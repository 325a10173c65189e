import type { TextRecognizer } from '@/platform/textRecognizer';

export function createFakeTextRecognizer(): TextRecognizer {
    return {};
}
