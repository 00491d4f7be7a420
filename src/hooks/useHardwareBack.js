import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Routes Android's back button to `onBack`, and disables iOS's back swipe, which would bypass it. */
export function useHardwareBack(onBack) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isFocused]);
}
