import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to VoiceOver or TalkBack when it changes. They ignore the live-region roles that browsers use. */
export function Announcement({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}
