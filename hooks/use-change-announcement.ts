import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` whenever it changes. iOS does not implement `aria-live`. */
export function useChangeAnnouncement(message: string): void {
  const announcedMessageRef = useRef(message);
  useEffect(() => {
    if (message === announcedMessageRef.current) return;
    announcedMessageRef.current = message;
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
