import { serveActions } from '../_shared/serveActions.js';
import { callSql, dataOf, service } from '../_shared/supabase.js';
import { object, string } from '../_shared/yup.js';

// Files go first: while the rows remain, an interrupted purge can find what is left and finish.
const purging = (listFiles, deleteRows) => ({
  caller: 'worker',
  // yup's uuid() refuses version 7, which an account's id may be.
  input: object({ id: string().required() }),
  async run({ input: { id } }) {
    const batch = Object.entries(await callSql(listFiles, { p_id: id }));
    await Promise.all(batch.map(([bucket, names]) => dataOf(service.storage.from(bucket).remove(names))));
    if (batch.length) return { waitSec: 1 };
    await callSql(deleteRows, { p_id: id });
    return {};
  },
});

serveActions({
  account: purging('account_files_to_purge', 'purge_account'),
  guest: purging('guest_files_to_purge', 'purge_guest'),
});
