import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, impactAsync and selectionAsync run the vibrator for 50 ms instead of the system's touch feedback.

export function playPressHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  else void impactAsync(ImpactFeedbackStyle.Light);
}

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}
