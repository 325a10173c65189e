import * as Haptics from 'expo-haptics';

const PLAYERS = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof PLAYERS): void {
    void PLAYERS[kind]();
}
