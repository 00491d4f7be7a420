import { serveActions } from '../_shared/serveActions.js';
import { callSql, dataOf, service } from '../_shared/supabase.js';
import { uuidField } from '../_shared/uuidField.js';
import { object } from '../_shared/yup.js';

// Files go first: while the rows remain, an interrupted purge can find what is left and finish.
const createPurgeAction = (listFiles, deleteRows) => ({
  caller: 'worker',
  input: object({ id: uuidField.required() }),
  async run({ input: { id } }) {
    const batch = Object.entries(await callSql(listFiles, { p_id: id }));
    await Promise.all(batch.map(([bucket, names]) => dataOf(service.storage.from(bucket).remove(names))));
    if (batch.length) return { waitSec: 1 };
    await callSql(deleteRows, { p_id: id });
    return {};
  },
});

serveActions({
  account: createPurgeAction('account_files_to_purge', 'purge_account'),
  guest: createPurgeAction('guest_files_to_purge', 'purge_guest'),
});
