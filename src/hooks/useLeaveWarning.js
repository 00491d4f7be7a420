import { useNavigation } from '@react-navigation/native';
import { standUp } from '../services/seats';
import { useHardwareBack } from './useHardwareBack';
import { useLeaveGuard } from './useLeaveGuard';

/** Requires confirmation before leaving a running attempt. `prompt` then holds ConfirmSheet's two handlers. */
export function useLeaveWarning(token) {
  const navigation = useNavigation();
  const guard = useLeaveGuard(true);

  function requestLeave() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('GuestEntry', { token });
  }

  function confirmLeave() {
    // A confirmed action emits no second `beforeRemove`, on which useRunningAttempt would release the attempt.
    standUp();
    guard.question.onConfirm();
  }

  useHardwareBack(requestLeave);
  return { prompt: guard.question && { ...guard.question, onConfirm: confirmLeave }, requestLeave };
}
