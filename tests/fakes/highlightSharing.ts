import type { HighlightSharing } from '@/platform/highlightSharing';

export function createFakeHighlightSharing(): HighlightSharing {
    return {};
}
