import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say the text when it changes. A browser does that by `aria-live`. */
export function useAnnouncement(text: string, { atFirst = false } = {}): void {
  const said = useRef(atFirst ? '' : text);
  useEffect(() => {
    if (Platform.OS === 'web' || text === said.current) return;
    said.current = text;
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
