import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  tone: 'success' | 'danger' | 'warning' | 'info';
  title: string;
  message?: string;
  onPress?: () => void;
}

const DEFAULT_DURATION_MS = 4000;

/** Replaces the visible toast. It needs a mounted `ToastHost`, so it does nothing after a lock. */
export function displayToast({
  durationMs = DEFAULT_DURATION_MS,
  ...content
}: ToastContent & { durationMs?: number }): void {
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: durationMs,
    onShow: () =>
      AccessibilityInfo.announceForAccessibility(
        [content.title, content.message].filter(Boolean).join('. '),
      ),
  });
}

export function hideToast(): void {
  Toast.hide();
}
