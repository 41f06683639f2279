import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Handles Android's back button on the focused screen. The handler enabled last comes first. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isActive]);
}
