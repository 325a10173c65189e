import type { HighlightSharing } from '@/platform/highlightSharing';

export function createFakeHighlightSharing(): jest.Mocked<HighlightSharing> {
    return {
        shareImage: jest.fn().mockResolvedValue('presented'),
        shareText: jest.fn().mockResolvedValue('presented'),
    };
}
