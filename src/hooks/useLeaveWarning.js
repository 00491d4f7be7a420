import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useHardwareBack } from './useHardwareBack';
import { useUnloadWarning } from './useUnloadWarning';

/** Requires confirmation before navigation, the back button or a page unload leaves a running attempt. */
export function useLeaveWarning(token) {
  const navigation = useNavigation();
  const [step, setStep] = useState('staying');
  const isGuarded = step !== 'leaving';

  usePreventRemove(isGuarded, () => setStep('asking'));
  useHardwareBack(() => setStep('asking'));
  useUnloadWarning(isGuarded);

  useEffect(() => {
    if (step !== 'leaving') return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('GuestEntry', { token });
  }, [step, navigation, token]);

  return {
    isAsking: step === 'asking',
    ask: () => setStep('asking'),
    stay: () => setStep('staying'),
    leave: () => setStep('leaving'),
  };
}
