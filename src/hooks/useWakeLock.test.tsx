import { renderHook } from '@testing-library/react-native';

import { useWakeLock } from './useWakeLock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
    deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

it('holds a lock while it is enabled', () => {
    renderHook(useWakeLock, { initialProps: true });

    expect(mockActiveTags.size).toBe(1);
});

it('releases the lock when it is disabled', () => {
    const { rerender } = renderHook(useWakeLock, { initialProps: true });

    rerender(false);

    expect(mockActiveTags.size).toBe(0);
});
