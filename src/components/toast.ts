import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { LucideIcon } from './Icon';

export interface ToastContent {
    message: string;
    icon?: LucideIcon;
    /** Adds an Undo button. */
    onUndo?: () => void;
}

export function showToast(content: ToastContent): void {
    Toast.show({ type: 'message', props: content });
    AccessibilityInfo.announceForAccessibility(content.message);
}

export function showErrorToast(message: string): void {
    showToast({ message, icon: CircleAlert });
}
