import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useUnloadWarning } from './useUnloadWarning';

/**
 * While `isEnabled`, blocks navigation away from the screen. `question` then holds ConfirmSheet's two handlers.
 * `release()` allows navigation without confirmation.
 */
export function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isReleased = useRef(false);
  useUnloadWarning(isEnabled);
  usePreventRemove(isEnabled, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  return {
    question: blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onClose() {
        setBlockedAction(null);
        // A state change rewrites the URL, which a blocked browser Back leaves wrong after a reload.
        navigation.setParams({});
      },
    },
    release: () => (isReleased.current = true),
  };
}
