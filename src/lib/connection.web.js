// NetInfo ignores these two events in browsers that have navigator.connection, and so misses changes.
const EVENTS = ['online', 'offline'];

export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
