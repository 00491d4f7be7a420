import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { guardExit } from '../lib/exitGuard';

/** Turns every way of leaving a running attempt into a question. */
export function useLeaveWarning(token) {
  const navigation = useNavigation();
  const [step, setStep] = useState('staying');
  const isGuarded = step !== 'leaving';

  usePreventRemove(isGuarded, () => setStep('asking'));
  useEffect(() => (isGuarded ? guardExit(() => setStep('asking')) : undefined), [isGuarded]);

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
