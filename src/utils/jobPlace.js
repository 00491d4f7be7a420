/** "Berlin", "Remote", "Berlin or remote", or '' for a job that names no place. */
export function formatJobPlace({ location, remote }) {
  if (!remote || /remote/i.test(location)) return location;
  return location ? `${location} or remote` : 'Remote';
}
