import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `onPress` is defined and the screen is the current one. */
export function useBackButton(onPress: (() => void) | undefined): void {
  const isActive = useIsFocused() && onPress !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
