import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` in place of navigation when Android's back button is pressed on the focused screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isActive = useIsFocused() && onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
