import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// `aria-live` serves the web only. iOS has no live regions, and Android loses the prop on a Text
// and on a flattened View.

export function announceMessage(message: string): void {
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Makes VoiceOver and TalkBack read `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent for the initial `message`. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) announceMessage(message);
    previousMessageRef.current = message;
  }, [message]);
}
