import { reportCrash } from '../lib/crashReports';

/** Defers the Sentry download to the first error, so that it does not compete with autosave for bandwidth. */
export function startCrashReports() {
  window.addEventListener('error', (event) => reportCrash(event.error ?? event.message));
  window.addEventListener('unhandledrejection', (event) => reportCrash(event.reason));
}
