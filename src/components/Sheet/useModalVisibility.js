import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_DELAY_MS = 80;

let mountedModalCount = 0;

/**
 * Returns the `visible` prop for a Modal that is open while mounted on the focused screen. UIKit rejects a
 * presentation during a dismissal and React Native does not retry, so on iOS a replacement is delayed.
 */
export function useModalVisibility() {
  const isScreenFocused = useIsFocused();
  const [isVisible, setVisible] = useState(() => Platform.OS !== 'ios' || mountedModalCount === 0);

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (isVisible) return undefined;
    const timer = setTimeout(() => setVisible(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return isVisible && isScreenFocused;
}
