import { loadSentry } from '../lib/crashReports';

/** Sentry must be initialised before a native crash in order to record it. */
export function startCrashReports() {
  loadSentry();
}
