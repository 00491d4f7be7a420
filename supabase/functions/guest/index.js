import { serveActions } from '../_shared/serveActions.js';
import { callSql } from '../_shared/supabase.js';
import { object } from '../_shared/yup.js';
import { attemptActions } from './attempt.js';
import { audioActions } from './audio.js';
import { photoActions } from './photos.js';

// Submit may carry 50 full answers, at up to 4 bytes a character.
const MAX_BODY_BYTES = 10 * 2 ** 20;

async function queueScoring() {
  const { isMoreWaiting } = await callSql('queue_open_answers');
  return isMoreWaiting ? { waitSec: 1 } : {};
}

serveActions(
  {
    ...attemptActions,
    ...audioActions,
    ...photoActions,
    queueScoring: { caller: 'worker', input: object(), run: queueScoring },
    // Shows that the function reaches the database, at the least cost that any call can have.
    ping: { caller: 'worker', input: object(), run: async () => ({ database: await callSql('ping') }) },
  },
  { maxBytes: MAX_BODY_BYTES },
);
