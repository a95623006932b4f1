import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` on mount and whenever it changes, unless it is `null`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
