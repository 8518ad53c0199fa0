import { toast } from '@tamagui/toast';
import { AccessibilityInfo } from 'react-native';
import { strings } from '@/i18n/strings';

/** All toasts share one id, so a new toast replaces the visible one. */
const TOAST_ID = 'app';
const ERROR_DURATION_MS = 7000;

/** `onView` adds a View button. */
export function showToast(message: string, onView?: () => void): void {
  toast.success(message, {
    id: TOAST_ID,
    duration: undefined,
    action: onView && { label: strings.common.view, onClick: onView },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  toast.error(message, { id: TOAST_ID, duration: ERROR_DURATION_MS, action: undefined });
  AccessibilityInfo.announceForAccessibility(message);
}
