import { useSession } from '../context/SessionContext';
import { endSignIn } from '../services/session';
import { choosePassword, enterCode, sendCode, signInWithPassword, signUp } from '../services/signIn';

/**
 * Each action changes the session, and the screens follow from that.
 * A typed e-mail is carried from screen to screen here, so that it never appears in a URL.
 */
export function useSignIn() {
  const { carriedEmail = '', amend } = useSession();
  return {
    signUp,
    signInWithPassword,
    sendCode,
    enterCode,
    choosePassword,
    signOut: endSignIn,
    carriedEmail,
    carryEmail: (email) => amend({ carriedEmail: email }),
    endRecovery: () => amend({ isRecovery: false }),
  };
}
