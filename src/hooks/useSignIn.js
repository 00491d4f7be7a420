import { endSignIn } from '../services/session';
import { choosePassword, enterCode, sendCode, signInWithPassword, signUp } from '../services/signIn';

const actions = { signUp, signInWithPassword, sendCode, enterCode, choosePassword, signOut: endSignIn };

/** Each action changes the session, and the screens follow from that. */
export const useSignIn = () => actions;
