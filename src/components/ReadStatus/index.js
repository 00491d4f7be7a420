import { mdiCloudOffOutline } from '@mdi/js';
import { formatRecent } from '../../utils/time';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';

/** A query's state when it is not simply fine: loading, failed, or showing a saved copy of its `noun`. */
export function ReadStatus({ query, noun = 'a copy', rows }) {
  const { data, error, dataUpdatedAt, isFetching: busy, refetch } = query;
  if (!error) return data === undefined ? <Skeleton rows={rows} /> : null;
  const showing = data === undefined ? undefined : `Showing ${noun} from ${formatRecent(dataUpdatedAt)}`;
  if (error.code !== 'offline')
    return <ErrorNotice error={error} message={showing} busy={busy} onRetry={refetch} />;
  return (
    <Notice
      icon={mdiCloudOffOutline}
      title="You are offline"
      message={showing ?? 'Check your connection'}
      action={{ label: 'Retry', busy, onPress: refetch }}
    />
  );
}
