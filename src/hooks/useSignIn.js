import { useMutation } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { endSignIn } from '../services/session';
import { choosePassword, enterCode, sendCode, signInWithPassword, signUp } from '../services/signIn';

/**
 * Each action changes the session, and the screens follow from that.
 * `pendingEmail` is shared between screens here, so that it never appears in a URL.
 */
export function useSignIn() {
  const { signInProgress, setSignInProgress } = useSession();
  return {
    signUp,
    signInWithPassword,
    sendCode,
    enterCode,
    choosePassword,
    pendingEmail: signInProgress.email ?? '',
    sentCodePurpose: signInProgress.sentCodePurpose,
    setPendingEmail: (email, sentCodePurpose) => setSignInProgress({ email, sentCodePurpose }),
    endRecovery: () => setSignInProgress({ isRecovery: false }),
  };
}

export const useSignOut = () => useMutation({ mutationFn: () => endSignIn() });
