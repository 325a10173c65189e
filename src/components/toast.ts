import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import type { LucideIcon } from './Icon';

export interface ToastContent {
    message: string;
    icon?: LucideIcon;
    /** Clears bottom controls that are taller than the tab bar. */
    isRaised?: boolean;
    /** Adds an Undo button. */
    onUndo?: () => void;
}

/** The height of the visible toast, or 0. A floating button moves up by this much. */
export const useToastStore = create(() => ({ height: 0 }));

export function showToast(content: ToastContent): void {
    Toast.show({ type: 'message', props: content });
    AccessibilityInfo.announceForAccessibility(content.message);
}

export function showErrorToast(message: string): void {
    showToast({ message, icon: CircleAlert });
}

export function hideToast(): void {
    Toast.hide();
}
