import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` whenever it changes. iOS ignores `aria-live`, which does this on Android. */
export function useVoiceOverAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === null) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
