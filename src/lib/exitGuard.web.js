const askFirst = (event) => event.preventDefault();

/** A browser asks in its own words before the page is closed. */
export function guardExit() {
  window.addEventListener('beforeunload', askFirst);
  return () => window.removeEventListener('beforeunload', askFirst);
}
