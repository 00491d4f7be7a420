import { Linking } from 'react-native';
import { readGuestLink } from '../domain/guestLink';
import { interruptedToken, openSeats } from '../services/seats';

/** The navigation state for a path under /a/, however it was mangled on the way. */
export function guestLinkState(path) {
  const params = readGuestLink(path) ?? { token: 'unknown' };
  return { routes: [{ name: /^[^?#]*\/run\b/.test(path) ? 'AssessmentRunner' : 'GuestEntry', params }] };
}

/** The link that opened the app; or, after a kill in the middle of an attempt, that attempt. */
export async function launchUrl() {
  openSeats();
  const [url, token] = await Promise.all([Linking.getInitialURL(), interruptedToken()]);
  return url ?? (token && `foothold://a/${token}/run`);
}
