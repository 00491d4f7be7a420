import { Linking } from 'react-native';
import { readGuestLink } from '../domain/guestLink';
import { prefetchLink } from '../services/guest';
import { interruptedToken, openSeats } from '../services/seats';

const RUNNER_PATH = /^[^?#]*\/run\b/;

/** The navigation state for a path under /a/, however it was mangled on the way. */
export function guestLinkState(path) {
  const params = readGuestLink(path) ?? { token: 'unknown' };
  return { routes: [{ name: RUNNER_PATH.test(path) ? 'AssessmentRunner' : 'GuestEntry', params }] };
}

/** Resolves to the URL that opened the app, or else to the runner URL of an attempt that a kill interrupted. */
export async function getLaunchUrl() {
  openSeats();
  const [url, token] = await Promise.all([Linking.getInitialURL(), interruptedToken()]);
  const guestLink = url && !RUNNER_PATH.test(url) && readGuestLink(url);
  if (guestLink) prefetchLink(guestLink.token);
  return url ?? (token && `foothold://a/${token}/run`);
}
