import { readGuestLink } from '../domain/guestLink';

/** The navigation state for a path under /a/, however it was mangled on the way. */
export function guestLinkState(path) {
  const params = readGuestLink(path) ?? { token: 'unknown' };
  return { routes: [{ name: /\/run\b/.test(path) ? 'AssessmentRunner' : 'GuestEntry', params }] };
}
