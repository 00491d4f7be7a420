import { useEffect } from 'react';
import { useStoredValue } from './useStoredValue';

/** The code from a referral link, which waits on the device until first use. */
export const useCarriedReferral = () => useStoredValue('carried-referral');

export function useKeepReferralCode(code) {
  const { keep } = useCarriedReferral();
  useEffect(() => {
    if (code) keep(code);
  }, [code, keep]);
}
