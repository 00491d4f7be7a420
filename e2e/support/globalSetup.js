import { startWorkerTimer } from '../../dev/localSupabase.js';
import { serveFolder } from '../../dev/webBuild.js';

export default async function globalSetup() {
  const site = await serveFolder();
  const stopTimer = startWorkerTimer();
  process.env.SITE_ORIGIN = site.origin;
  return () => {
    stopTimer();
    site.stop();
  };
}
