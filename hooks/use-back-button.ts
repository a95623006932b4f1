import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onPress` and does not navigate. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
