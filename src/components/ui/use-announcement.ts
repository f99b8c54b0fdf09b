import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has screen readers speak `message` when it appears or changes, since iOS has no live regions.
 * A screen that is mounted behind another stays silent until it has the focus.
 */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
