import { settings } from '../../config/settings';
import { withoutPersonalData } from './withoutPersonalData';

let started;

async function loadSentry() {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn: settings.sentryDsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return Sentry;
}

/** Loads Sentry if a DSN is set. A failed download is tried again by the next call. */
export async function startCrashReports() {
  if (!settings.sentryDsn) return undefined;
  started ??= loadSentry().catch(() => (started = undefined));
  return started;
}

export const reportCrash = async (error) => (await startCrashReports())?.captureException(error);
