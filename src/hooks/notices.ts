import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

export type NoticeTone = 'success' | 'warning' | 'danger';

/** Shows a brief message over the tabs. iOS covers it with a modal sheet, so use a Banner there. */
export function showNotice(tone: NoticeTone, message: string, description?: string): void {
  showMessage({ type: tone, message, description });
  AccessibilityInfo.announceForAccessibility([message, description].join(' '));
}

export const SAVE_FAILURE_TITLE = 'Couldn’t save';
export const SAVE_FAILURE_MESSAGE =
  'Your phone may be out of storage. Free some space and try again.';
