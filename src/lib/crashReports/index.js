import { settings } from '../../config/settings';
import { withoutPersonalData } from './withoutPersonalData';

let sentryPromise;

async function importAndInitSentry() {
  const { captureException, init } = await import('./sentrySdk');
  init({
    dsn: settings.sentryDsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return { captureException };
}

/** Initialises Sentry once. Resolves to `{ captureException }`, or to null if no DSN is set or the download fails. */
export async function loadSentry() {
  if (!settings.sentryDsn) return null;
  sentryPromise ??= importAndInitSentry();
  try {
    return await sentryPromise;
  } catch {
    // The next call retries the download.
    sentryPromise = undefined;
    return null;
  }
}

export async function reportCrash(error) {
  const sentry = await loadSentry();
  sentry?.captureException(error);
}
