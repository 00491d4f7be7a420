import { mdiFileDelimitedOutline } from '@mdi/js';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

/** What the mutation that makes a file is doing, when there is something to say. */
export function ExportStatus({ exporting: { isPending, error, variables, mutate } }) {
  if (isPending)
    return <Notice tinted tone="info" icon={mdiFileDelimitedOutline} title="Preparing the file…" />;
  return <ErrorNotice error={error} message="The file was not made." onRetry={() => mutate(variables)} />;
}
