import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * While `isOn`, holds up any way out of the screen. `question` then has ConfirmSheet's two handlers.
 * `release()` lets the screen go without asking.
 */
export function useLeaveGuard(isOn) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const isReleased = useRef(false);
  usePreventRemove(isOn, ({ data }) => (isReleased.current ? navigation.dispatch : setHeld)(data.action));
  return {
    question: held && { onConfirm: () => navigation.dispatch(held), onClose: () => setHeld(null) },
    release: () => (isReleased.current = true),
  };
}
